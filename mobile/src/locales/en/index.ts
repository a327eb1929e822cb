import { account } from './account';
import { auth } from './auth';
import { chat } from './chat';
import { core } from './core';
import { feed } from './feed';
import { housing } from './housing';
import { hub } from './hub';
import { market } from './market';
import { media } from './media';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { profile } from './profile';
import { saved } from './saved';
import { scams } from './scams';

export const en = {
  ...core,
  account,
  auth,
  chat,
  feed,
  housing,
  hub,
  market,
  media,
  moderation,
  notifications,
  profile,
  saved,
  scams,
};
