import { toNewPostFields, type PostContent } from '@cortile/domain';
import { serverTimestamp } from 'firebase/firestore';
import { callFunction } from '../firebase/callFunction';
import { getDocumentReference, updateDocument } from '../firebase/firestore';
import { runLimitedWrite } from '../firebase/limitedWrite';

/** Creates or updates, so repeating a save whose acknowledgement was lost makes no duplicate. */
export async function savePost(postId: string, authorId: string, content: PostContent) {
  const { text, photos } = content;
  if (content.kind === 'flash') {
    await callFunction('createFlash', { postId, text, photos });
    return;
  }
  const reference = getDocumentReference('posts', postId);
  const writer = { limitName: 'posts', userId: authorId } as const;
  await runLimitedWrite(writer, async (transaction) =>
    (await transaction.get(reference)).exists()
      ? transaction.update(reference, { text, photos })
      : transaction.set(reference, {
          ...toNewPostFields(content, authorId),
          expiresAt: null,
          createdAt: serverTimestamp(),
        }),
  );
}

export function deletePost(postId: string) {
  return updateDocument(getDocumentReference('posts', postId), { status: 'deleted' });
}
