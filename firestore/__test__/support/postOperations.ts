import { toNewPostFields } from '@cortile/domain';
import {
  collection,
  doc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore/lite';
import { buildCommentDocument, buildPostContent } from '../../../dev/seed/builders/post';

export function createPost(db, authorId, content = {}, fields = {}) {
  return setDoc(doc(collection(db, 'posts')), {
    ...toNewPostFields(buildPostContent(authorId, content), authorId),
    createdAt: serverTimestamp(),
    expiresAt: null,
    ...fields,
  });
}

export function createLike(db, postId, userId, fields = {}) {
  const like = { postId, userId, createdAt: serverTimestamp(), ...fields };
  return setDoc(doc(db, `posts/${postId}/likes/${userId}`), like);
}

export function createComment(db, postId, authorId, fields = {}) {
  return setDoc(doc(collection(db, `posts/${postId}/comments`)), {
    ...buildCommentDocument(postId, authorId),
    createdAt: serverTimestamp(),
    ...fields,
  });
}

export function listMatches(source, equalities, ...constraints) {
  const filters = Object.entries(equalities).map(([field, value]) => where(field, '==', value));
  return getDocs(query(source, ...filters, ...constraints));
}

export function listComments(db, postId, equalities = { status: 'visible' }) {
  return listMatches(collection(db, `posts/${postId}/comments`), equalities);
}
