import { createHash } from 'node:crypto';
import { extname } from 'node:path';
import {
  CONTEXT_MESSAGE_COUNT,
  DOWNLOAD_URL_LIFETIME_MS,
  getMediaKey,
  getThumbnailPath,
  toRecordOrNull,
} from '@cortile/domain';
import type { EvidenceText, ModerationCase, Report, TargetSnapshot } from '@cortile/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { defineModeratorCallable } from '../common/defineCallable';
import type { Services } from '../common/services';
import { getCaseReference, requireCase } from './cases';
import { getTargetReference } from './hiding';

/** The fields in which any type of target holds what its owner wrote. */
type TargetFields = Partial<EvidenceText> & {
  id: string;
  title?: string;
  displayName?: string;
  description?: string;
  course?: string | null;
  place?: string;
  price?: number;
  priceMonthly?: number;
  photos?: string[];
  avatarUrl?: string | null;
  mediaUrl?: string;
};

/** No media scope matches this prefix, so only `getEvidenceUrls` signs its files. */
export function getEvidencePrefix(caseId: string): string {
  return `evidence/${caseId}/`;
}

function extractText(fields: TargetFields): EvidenceText {
  const { course, description, text, place, presetId, decision } = fields;
  return {
    text: [course, description, text, place].filter(Boolean).join('\n'),
    ...(presetId && { presetId }),
    ...(decision && { decision }),
  };
}

function extractContent(fields: TargetFields) {
  return {
    title: fields.title ?? fields.displayName ?? '',
    ...extractText(fields),
    priceCents: fields.priceMonthly ? fields.priceMonthly * 100 : (fields.price ?? null),
    mediaUrls: fields.photos ?? [fields.avatarUrl ?? fields.mediaUrl ?? []].flat(),
  };
}

async function fetchContextMessages(message: DocumentSnapshot, ownerId: string) {
  const { docs } = await message.ref.parent
    .orderBy('createdAt', 'desc')
    .startAfter(message)
    .limit(CONTEXT_MESSAGE_COUNT)
    .get();
  return docs.reverse().map((document) => ({
    isFromOwner: document.get('senderId') === ownerId,
    ...extractText({ ...document.data(), id: document.id }),
  }));
}

/** Copies the target's text and files. Null when it is gone or the case holds this version. */
export async function captureSnapshot(
  { db, objectStore }: Pick<Services, 'db' | 'objectStore'>,
  report: Report,
): Promise<TargetSnapshot | null> {
  const document = await getTargetReference(db, report).get();
  const fields = toRecordOrNull<TargetFields>(document);
  if (!fields) return null;
  const { mediaUrls, ...content } = extractContent(fields);
  const id = createHash('sha256')
    .update(JSON.stringify([content, mediaUrls]))
    .digest('hex');
  const stored = toRecordOrNull<ModerationCase>(await getCaseReference(db, report.caseId).get());
  if (stored?.snapshots.some((snapshot) => snapshot.id === id)) return null;

  const copyFile = async (url: string, name: string | number) => {
    const key = `${getEvidencePrefix(report.caseId)}${id}-${name}${extname(url)}`;
    await objectStore.copyObject(getMediaKey(url), key);
    return key;
  };
  const mediaKeys = await Promise.all(mediaUrls.map(copyFile));
  const photoUrl = mediaUrls.find((url) => url.endsWith('.jpg'));
  const thumbnailKey = photoUrl ? await copyFile(getThumbnailPath(photoUrl), 'thumbnail') : null;
  const contextMessages =
    report.targetType === 'message'
      ? await fetchContextMessages(document, report.targetOwnerId)
      : [];
  return { id, ...content, mediaKeys, thumbnailKey, contextMessages };
}

export const getEvidenceUrls = defineModeratorCallable(
  'getEvidenceUrls',
  async ({ db, objectStore }, { caseId }) => {
    const { snapshots } = requireCase(await getCaseReference(db, caseId).get());
    const signKey = async (key: string) =>
      [key, await objectStore.signDownload(key, DOWNLOAD_URL_LIFETIME_MS)] as const;
    const keys = snapshots.flatMap(({ mediaKeys, thumbnailKey }) =>
      mediaKeys.concat(thumbnailKey ?? []),
    );
    return { urlsByKey: Object.fromEntries(await Promise.all(keys.map(signKey))) };
  },
);
