import { auth } from './auth';
import { chat } from './chat';
import { core } from './core';
import { feed } from './feed';
import { housing } from './housing';
import { hub } from './hub';
import { market } from './market';
import { media } from './media';
import { notifications } from './notifications';
import { profile } from './profile';

export const it = {
  ...core,
  auth,
  chat,
  feed,
  housing,
  hub,
  market,
  media,
  notifications,
  profile,
};
