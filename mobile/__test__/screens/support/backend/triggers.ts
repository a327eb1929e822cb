import type { Firestore } from 'firebase-admin/firestore';

export function listTriggers(functions) {
  return Object.values(functions).flatMap(({ __endpoint: { eventTrigger }, run }) => {
    if (!eventTrigger) return [];
    const collectionId = eventTrigger.eventFilterPathPatterns.document.split('/').at(-2);
    return { collectionId, isCreateOnly: eventTrigger.eventType.endsWith('.created'), run };
  });
}

function getEventData(trigger, { type, doc }, previous) {
  if (trigger.isCreateOnly) return type === 'added' ? doc : null;
  const missing = { id: doc.id, ref: doc.ref, exists: false, data: () => undefined };
  return {
    before: type === 'added' ? missing : previous,
    after: type === 'removed' ? missing : doc,
  };
}

/**
 * Calls `onEvent` for every later write that `trigger` would receive. Resolves to
 * the function that stops listening.
 */
export function observeEvents(db: Firestore, trigger, onEvent) {
  const snapshotsByPath = new Map();

  function handleChange(change) {
    const { path } = change.doc.ref;
    const data = getEventData(trigger, change, snapshotsByPath.get(path));
    snapshotsByPath.set(path, change.doc);
    if (data) onEvent({ data });
  }

  return new Promise((resolve, reject) => {
    const unsubscribe = db.collectionGroup(trigger.collectionId).onSnapshot((snapshot) => {
      snapshot.docChanges().forEach(handleChange);
      resolve(unsubscribe);
    }, reject);
  });
}
