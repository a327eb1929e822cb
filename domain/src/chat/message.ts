export const MESSAGE_TEXT_LENGTH = { min: 1, max: 4000 } as const;

/** `conversations/{conversationId}/messages/{clientId}`. */
export type Message = {
  id: string;
  clientId: string;
  conversationId: string;
  senderId: string;
  type: 'text';
  text: string;
  createdAt: number;
};
