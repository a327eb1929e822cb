import fc from 'fast-check';
import { detectVideoExtension, eraseVideoMetadata } from '../../src';

const LOCATION = '+41.9028+012.4964/';

function buildBox(type, ...parts) {
  const body = Buffer.concat(parts.map((part) => Buffer.from(part)));
  const header = Buffer.alloc(8);
  header.writeUInt32BE(header.length + body.length);
  header.write(type, 4, 'latin1');
  return Buffer.concat([header, body]);
}

function buildVideo(brand, ...movieBoxes) {
  return Buffer.concat([
    buildBox('ftyp', brand),
    buildBox('moov', ...movieBoxes),
    buildBox('mdat', 'udta samples'),
  ]);
}

test.each([
  ['an MP4 file', buildVideo('isom'), 'mp4'],
  ['a QuickTime file', buildVideo('qt  '), 'mov'],
  [
    'a file with a 64-bit box size',
    Buffer.concat([Buffer.from('\0\0\0\x01mdat\0\0\0\0\0\0\0\x14data'), buildBox('moov')]),
    'mp4',
  ],
  ['a truncated file', buildVideo('isom').subarray(0, -1), null],
  ['text', Buffer.from('This is not a video.'), null],
  ['an empty file', Buffer.alloc(0), null],
])('detects the extension of %s', (_name, bytes, expected) => {
  expect(detectVideoExtension(bytes)).toBe(expected);
});

test.each([
  ['Android', buildBox('udta', buildBox('©xyz', LOCATION))],
  ['iOS', buildBox('meta', buildBox('ilst', LOCATION))],
  ['a track', buildBox('trak', buildBox('udta', LOCATION))],
])('erases the location that %s stores, and moves no sample', (_name, locationBox) => {
  const bytes = buildVideo('isom', buildBox('mvhd', 'header'), locationBox);
  const sampleOffset = bytes.indexOf('udta samples');
  eraseVideoMetadata(bytes);
  expect(bytes.includes(LOCATION)).toBe(false);
  expect(bytes.includes('mvhdheader')).toBe(true);
  expect(bytes.indexOf('udta samples')).toBe(sampleOffset);
});

test('arbitrary bytes in the movie box never damage the samples', () => {
  fc.assert(
    fc.property(fc.uint8Array({ max: 16, maxLength: 64, size: 'max' }), (noise) => {
      const bytes = buildVideo('isom', noise);
      eraseVideoMetadata(bytes);
      expect(bytes.includes('udta samples')).toBe(true);
    }),
    { seed: 1 },
  );
});
