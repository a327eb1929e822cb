import { auth } from './auth';
import { chat } from './chat';
import { core } from './core';
import { housing } from './housing';
import { media } from './media';
import { profile } from './profile';

export const it = { ...core, auth, chat, housing, media, profile };
