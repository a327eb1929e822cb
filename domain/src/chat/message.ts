import { truncateText } from '../common';
import type { MeetingDecision, ProposalContent, ResponseContent } from './meeting';
import type { PresetId } from './presets';

const PREVIEW_LENGTH = 120;

/** This many messages of the maximum length take a fifth of AsyncStorage's 6 MB on Android. */
export const MAX_UNSENT_COUNT = 100;
export const MESSAGE_TEXT_LENGTH = { min: 1, max: 4000 } as const;
export const MAX_VIDEO_DURATION_SEC = 60;
export const MAX_VOICE_DURATION_SEC = 120;
/** A photo's bubble crops anything narrower or wider. */
export const PHOTO_ASPECT_RATIO = { min: 0.75, max: 2 } as const;

/** Content that is complete in the message document, with no file to upload. */
export type InlineContent =
  | { type: 'text'; text: string }
  | { type: 'preset'; presetId: PresetId }
  | ProposalContent
  | ResponseContent;

/** Written only by the server: `hidden` by moderation, `removed` with the sender's account. */
export type TombstoneContent = { type: 'hidden' | 'removed' };

/** What an attachment's bubble needs before its file loads. `aspectRatio` is width over height. */
export type AttachmentMetadata =
  | { type: 'photo'; aspectRatio: number }
  | { type: 'video'; durationSec: number }
  | { type: 'voice'; durationSec: number };

export type MessageContent =
  InlineContent | TombstoneContent | (AttachmentMetadata & { mediaUrl: string });
export type MessageType = MessageContent['type'];

export type MessageEnvelope = { clientId: string; conversationId: string; senderId: string };

/** `conversations/{conversationId}/messages/{clientId}`. */
export type Message = MessageEnvelope & MessageContent & { id: string; createdAt: number };

/** `text` is truncated, and empty for a message that has none. */
export type ContentPreview = {
  type: MessageType;
  text: string;
  presetId?: PresetId;
  decision?: MeetingDecision;
};

export type MessagePreview = ContentPreview & { id: string; senderId: string };

export function buildContentPreview(content: MessageContent | AttachmentMetadata): ContentPreview {
  return {
    type: content.type,
    text: content.type === 'text' ? truncateText(content.text, PREVIEW_LENGTH) : '',
    ...(content.type === 'preset' && { presetId: content.presetId }),
    ...(content.type === 'response' && { decision: content.decision }),
  };
}
