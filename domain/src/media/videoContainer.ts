type Box = { type: string; start: number; bodyStart: number; end: number };

const HEADER_LENGTH = 8;
const LARGE_HEADER_LENGTH = 16;
const TYPE_OFFSET = 4;
// Android writes the location under `udta`, iOS under `meta`, and editors write XMP under `uuid`.
const METADATA_TYPES = ['udta', 'meta', 'uuid'];
const PARENT_TYPES = ['moov', 'trak'];
const PADDING_TYPE = Array.from('free', (letter) => letter.charCodeAt(0));

function readFourCharacterCode(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

/** Lists the ISO base media boxes in a range. The last one ends beyond `end` if it is truncated. */
function listBoxes(bytes: Uint8Array, start = 0, end = bytes.length): Box[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const boxes: Box[] = [];
  for (let offset = start; offset + HEADER_LENGTH <= end;) {
    // A size field of 0 means "up to the end", and 1 that a 64-bit size follows the type.
    const sizeField = view.getUint32(offset);
    const isLarge = sizeField === 1 && offset + LARGE_HEADER_LENGTH <= end;
    const size = isLarge
      ? view.getUint32(offset + 8) * 2 ** 32 + view.getUint32(offset + 12)
      : sizeField || end - offset;
    const headerLength = isLarge ? LARGE_HEADER_LENGTH : HEADER_LENGTH;
    if (size < headerLength) break;
    const type = readFourCharacterCode(bytes, offset + TYPE_OFFSET);
    boxes.push({ type, start: offset, bodyStart: offset + headerLength, end: offset + size });
    offset += size;
  }
  return boxes;
}

/** Null unless `bytes` is a complete MP4 or QuickTime file, the containers that every phone plays. */
export function detectVideoExtension(bytes: Uint8Array): 'mp4' | 'mov' | null {
  const boxes = listBoxes(bytes).filter((box) => box.end <= bytes.length);
  if (!['moov', 'mdat'].every((type) => boxes.some((box) => box.type === type))) return null;
  return readFourCharacterCode(bytes, HEADER_LENGTH) === 'qt  ' ? 'mov' : 'mp4';
}

/** Overwrites metadata, location included, with padding in place, so sample offsets stay valid. */
export function eraseVideoMetadata(bytes: Uint8Array, start = 0, end = bytes.length): void {
  for (const box of listBoxes(bytes, start, end)) {
    if (box.end > end) return;
    if (PARENT_TYPES.includes(box.type)) eraseVideoMetadata(bytes, box.bodyStart, box.end);
    if (METADATA_TYPES.includes(box.type)) {
      bytes.set(PADDING_TYPE, box.start + TYPE_OFFSET);
      bytes.fill(0, box.bodyStart, box.end);
    }
  }
}
