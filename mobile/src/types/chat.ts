import type {
  AttachmentMetadata,
  ErrorCode,
  ErrorDetails,
  MediaExtension,
  MeetingStatus,
  MessageContent,
  MessageEnvelope,
} from '@cortile/domain';

/** A picked video or a recorded voice note, at a temporary address. */
export type Recording = { uri: string; durationSec: number };

export type LocalFile = { id: string; extension: MediaExtension };

export type AttachmentSource = { mediaUrl: string } | { file: LocalFile };

/** An attachment whose file is on this device only. */
export type LocalAttachment = AttachmentMetadata & { file: LocalFile };

export type OutgoingContent = MessageContent | LocalAttachment;

export type OutgoingMessage = MessageEnvelope & { content: OutgoingContent };

export type DeliveryFailure = { code: ErrorCode; details: ErrorDetails };

export type OutboxEntry = OutgoingMessage & {
  status: 'sending' | 'failed' | 'sent';
  /** Device time, which never decides the order of messages. */
  queuedAt: number;
  /** The uploaded fraction, while an upload runs. */
  progress?: number;
  failure?: DeliveryFailure;
};

/** A stored message or an outbox entry, as the thread shows it. */
export type ThreadMessage = Omit<OutboxEntry, 'clientId' | 'queuedAt' | 'status'> & {
  id: string;
  createdAt: number;
  /** `waiting` is an entry behind a failed one. Only the other member's messages are `received`. */
  status: OutboxEntry['status'] | 'waiting' | 'seen' | 'received';
  /** For a proposal and its responses: the proposal's current status. */
  meetingStatus?: MeetingStatus;
};

/**
 * A day separator is part of its first message's row. The list anchors its scroll position to the
 * top row, and a separator row would move away when an older page arrives.
 */
export type ThreadRow = ThreadMessage & { startsDay: boolean };
