import * as account from './account';
import * as auth from './auth';
import * as chat from './chat';
import { createServices, type Dependencies, type Services } from './common/services';
import * as feed from './feed';
import * as housing from './housing';
import * as hub from './hub';
import * as maintenance from './maintenance';
import * as market from './market';
import * as media from './media';
import * as moderation from './moderation';
import * as notifications from './notifications';
import * as profile from './profile';
import * as saved from './saved';

const definitions = {
  ...account,
  ...auth,
  ...chat,
  ...feed,
  ...housing,
  ...hub,
  ...maintenance,
  ...market,
  ...media,
  ...moderation,
  ...notifications,
  ...profile,
  ...saved,
};

export type CloudFunctions = {
  [Name in keyof typeof definitions]: ReturnType<(typeof definitions)[Name]>;
};

/** `createDependencies` runs on the first invocation, because secrets are absent during a deploy. */
export function createFunctions(createDependencies: () => Dependencies): CloudFunctions {
  let services: Services | undefined;
  const getServices = () => (services ??= createServices(createDependencies()));
  return Object.fromEntries(
    Object.entries(definitions).map(([name, createFunction]) => [
      name,
      createFunction(getServices),
    ]),
  ) as CloudFunctions;
}
