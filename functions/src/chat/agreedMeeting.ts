import { getResponseIds, getResponseStatus, toMeeting, toRecord } from '@cortile/domain';
import type { Meeting, Message, ProposalContent } from '@cortile/domain';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';

/** The newest proposal in `messages`, if it is accepted and not cancelled. */
export async function fetchAgreedMeeting(
  transaction: Transaction,
  messages: CollectionReference,
): Promise<Meeting | null> {
  const query = messages.where('type', '==', 'proposal').orderBy('createdAt', 'desc').limit(1);
  const [proposal] = (await transaction.get(query)).docs.map(toRecord<Message & ProposalContent>);
  if (!proposal) return null;

  const references = Object.values(getResponseIds(proposal.id)).map((id) => messages.doc(id));
  const responses = (await transaction.getAll(...references)).filter(({ exists }) => exists);
  const contentsById = new Map(
    responses.map((response) => [response.id, toRecord<Message>(response)]),
  );
  const isAccepted = getResponseStatus(proposal.id, contentsById) === 'accepted';
  return isAccepted ? toMeeting(proposal.id, proposal) : null;
}
