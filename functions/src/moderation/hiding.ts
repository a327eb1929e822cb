import { getUnhiddenItemStatus, toRecord, toRecordOrNull } from '@cortile/domain';
import type { HiddenReason, MarketItem, ModerationCase, ReportTarget, User } from '@cortile/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import { writeUser } from '../profile/writeUser';
import { writeCase } from './cases';

/** The targets that are hidden through their `status`. */
export type ContentType = 'listing' | 'item' | 'post' | 'comment';

type HideableContent = { id: string; status: string; hiddenReasons?: HiddenReason[] };

export function getTargetReference(db: Firestore, target: ReportTarget) {
  const collectionPaths = {
    listing: 'housingListings',
    item: 'marketItems',
    post: 'posts',
    comment: `posts/${target.targetParentId}/comments`,
    user: 'users',
    message: `conversations/${target.targetParentId}/messages`,
  };
  return db.collection(collectionPaths[target.targetType]).doc(target.targetId);
}

function getRestoredFields(contentType: ContentType, document: DocumentSnapshot) {
  if (contentType === 'item')
    return { status: getUnhiddenItemStatus(toRecord<MarketItem>(document)) };
  if (contentType !== 'listing') return { status: 'visible' };
  return {
    status: document.get('statusBeforeHiding') as string,
    statusBeforeHiding: FieldValue.delete(),
    // Its deadline may have passed while the owner could not answer.
    staleReminder: FieldValue.delete(),
  };
}

/** Content is hidden while it has any reason, and returns to its own status with the last one. */
export function updateHiddenReasons(
  transaction: Transaction,
  contentType: ContentType,
  document: DocumentSnapshot,
  removedReasons: readonly HiddenReason[],
  addedReason: HiddenReason | null,
): void {
  const content = toRecordOrNull<HideableContent>(document);
  if (!content || content.status === 'deleted') return;
  const { status, hiddenReasons: storedReasons = [] } = content;
  const hiddenReasons = storedReasons
    .filter((reason) => !removedReasons.includes(reason))
    .concat(addedReason ?? [])
    .sort();
  if (hiddenReasons.join() === storedReasons.join()) return;
  transaction.update(
    document.ref,
    hiddenReasons.length === 0
      ? { ...getRestoredFields(contentType, document), hiddenReasons: FieldValue.delete() }
      : {
          ...(contentType === 'listing' && status !== 'hidden' && { statusBeforeHiding: status }),
          status: 'hidden',
          hiddenReasons,
        },
  );
}

/** Both members can read a message document, so its content moves into the case. Returns it. */
function moveMessageContent(
  transaction: Transaction,
  document: DocumentSnapshot,
  { hiddenBy, hiddenContent }: ModerationCase,
): object | null {
  if (!document.exists) return null;
  const fields = document.data() as Record<string, unknown>;
  const { clientId, conversationId, senderId, createdAt, ...content } = fields;
  const envelope = { clientId, conversationId, senderId, createdAt };
  if (hiddenBy && content.type !== 'hidden') {
    transaction.set(document.ref, { ...envelope, type: 'hidden' });
    return content;
  }
  if (hiddenBy || !hiddenContent) return hiddenContent;
  transaction.set(document.ref, { ...envelope, ...hiddenContent });
  return null;
}

/** `owner` is null once the account is deleted. */
export type CaseSubjects = { target: DocumentSnapshot; owner: User | null };

export async function readCaseSubjects(
  db: Firestore,
  transaction: Transaction,
  reportTarget: ReportTarget,
): Promise<CaseSubjects> {
  const target = await transaction.get(getTargetReference(db, reportTarget));
  const ownerReference = db.doc(`users/${reportTarget.targetOwnerId}`);
  const owner = toRecordOrNull<User>(await transaction.get(ownerReference));
  return { target, owner: owner?.status === 'deleted' ? null : owner };
}

/** Writes a case, and hides or restores its target to match `hiddenBy`. */
export function writeCaseAndTarget(
  db: Firestore,
  transaction: Transaction,
  moderationCase: ModerationCase,
  { target, owner }: CaseSubjects,
): void {
  const { targetType, hiddenBy } = moderationCase;
  let hiddenContent = null;
  if (targetType === 'message') {
    hiddenContent = moveMessageContent(transaction, target, moderationCase);
  } else if (targetType !== 'user') {
    updateHiddenReasons(transaction, targetType, target, ['reports', 'moderator'], hiddenBy);
  } else if (owner) {
    writeUser(db, transaction, { ...owner, isProfileHidden: hiddenBy !== null });
  }
  const wasHidden = moderationCase.wasHidden || hiddenBy !== null;
  writeCase(db, transaction, { ...moderationCase, hiddenContent, wasHidden });
}
