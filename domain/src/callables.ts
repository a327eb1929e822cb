import type * as v from 'valibot';
import { authCallables } from './auth';
import { chatCallables } from './chat';
import { mediaCallables } from './media';
import { profileCallables } from './profile';

/** The contract of every callable function. App and server both derive their types from it. */
export const callables = {
  ...authCallables,
  ...chatCallables,
  ...mediaCallables,
  ...profileCallables,
};

type Callables = typeof callables;

export type CallableName = keyof Callables;
export type CallableRequest<Name extends CallableName> = v.InferInput<Callables[Name]['schema']>;
export type CallableInput<Name extends CallableName> = v.InferOutput<Callables[Name]['schema']>;
export type CallableResponse<Name extends CallableName> = Required<Callables[Name]>['response'];
