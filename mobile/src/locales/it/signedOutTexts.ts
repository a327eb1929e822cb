import { account } from './account';
import { auth } from './auth';
import { core } from './core';
import { notifications } from './notifications';

export const signedOutTexts = { ...core, account, auth, notifications };
