import type { Conversation } from '@cortile/domain';

export const AgreedTerms: (props: Readonly<{ conversation: Conversation }>) => null = () => null;
