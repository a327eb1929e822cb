export const MESSAGE_TEXT_LENGTH = { min: 1, max: 4000 } as const;
export const MAX_VIDEO_DURATION_SEC = 60;
export const MAX_VOICE_DURATION_SEC = 120;
/** A photo's bubble crops anything narrower or wider. */
export const PHOTO_ASPECT_RATIO = { min: 0.75, max: 2 } as const;

/** Content that is complete in the message document, with no file to upload. */
export type InlineContent = { type: 'text'; text: string };

/** What an attachment's bubble needs before its file loads. `aspectRatio` is width over height. */
export type AttachmentMetadata =
  | { type: 'photo'; aspectRatio: number }
  | { type: 'video'; durationSec: number }
  | { type: 'voice'; durationSec: number };

export type MessageContent = InlineContent | (AttachmentMetadata & { mediaUrl: string });
export type MessageType = MessageContent['type'];

export type MessageEnvelope = { clientId: string; conversationId: string; senderId: string };

/** `conversations/{conversationId}/messages/{clientId}`. */
export type Message = MessageEnvelope & MessageContent & { id: string; createdAt: number };

/** `text` is truncated, and empty for a message that has none. */
export type MessagePreview = { id: string; senderId: string; type: MessageType; text: string };
