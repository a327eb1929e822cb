import { chat } from './chat';
import { feed } from './feed';
import { housing } from './housing';
import { hub } from './hub';
import { market } from './market';
import { media } from './media';
import { moderation } from './moderation';
import { profile } from './profile';
import { saved } from './saved';
import { scams } from './scams';
import { signedOutTexts } from './signedOutTexts';

export const en = {
  ...signedOutTexts,
  chat,
  feed,
  housing,
  hub,
  market,
  media,
  moderation,
  profile,
  saved,
  scams,
};
