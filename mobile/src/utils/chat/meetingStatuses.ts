import { getResponseStatus, type MeetingStatus } from '@cortile/domain';
import type { ThreadMessage } from '../../types/chat';

/**
 * Sets `meetingStatus` on proposals and responses. `messages` runs without gaps up to the newest, so
 * it holds every response to a proposal that it holds, and every later proposal.
 */
export function addMeetingStatuses(messages: readonly ThreadMessage[]): ThreadMessage[] {
  const contentsById = new Map(messages.map(({ id, content }) => [id, content]));
  const newestProposal = messages.filter(({ content }) => content.type === 'proposal').at(-1);

  function getStatus(proposalId: string): MeetingStatus {
    const status = getResponseStatus(proposalId, contentsById);
    const isOpen = status === 'pending' || status === 'accepted';
    return isOpen && newestProposal && newestProposal.id !== proposalId ? 'superseded' : status;
  }

  return messages.map((message) => {
    const { id, content } = message;
    if (content.type !== 'proposal' && content.type !== 'response') return message;
    const proposalId = content.type === 'response' ? content.proposalId : id;
    return { ...message, meetingStatus: getStatus(proposalId) };
  });
}
