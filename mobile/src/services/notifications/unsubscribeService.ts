import type { CallableRequest } from '@cortile/domain';
import { callFunction } from '../firebase/callFunction';

// Apart from inboxService, because the signed-out bundle must not import Firestore.
export async function unsubscribeFromEmails(link: CallableRequest<'unsubscribeFromEmails'>) {
  await callFunction('unsubscribeFromEmails', link);
}
