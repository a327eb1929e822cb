import type * as v from 'valibot';
import { accountCallables } from './account';
import { authCallables } from './auth';
import { chatCallables } from './chat';
import { feedCallables } from './feed';
import { hubCallables } from './hub';
import { marketCallables } from './market';
import { mediaCallables } from './media';
import { moderationCallables } from './moderation';
import { notificationCallables } from './notifications';
import { profileCallables } from './profile';

/** The contract of every callable function. App and server both derive their types from it. */
export const callables = {
  ...accountCallables,
  ...authCallables,
  ...chatCallables,
  ...feedCallables,
  ...hubCallables,
  ...marketCallables,
  ...mediaCallables,
  ...moderationCallables,
  ...notificationCallables,
  ...profileCallables,
};

type Callables = typeof callables;

export type CallableName = keyof Callables;
export type CallableRequest<Name extends CallableName> = v.InferInput<Callables[Name]['schema']>;
export type CallableInput<Name extends CallableName> = v.InferOutput<Callables[Name]['schema']>;
export type CallableResponse<Name extends CallableName> = Required<Callables[Name]>['response'];
