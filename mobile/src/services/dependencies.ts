import type { MediaStore } from '@cortile/domain';
import type { ComponentType } from 'react';
import type { FirebaseClient } from './firebase/client';

/** What an entry point hands in. */
export type AppDependencies = {
  firebase: FirebaseClient;
  mediaStore: MediaStore;
  /** Who runs this deployment. The legal texts name them as the data controller. */
  operator: { name: string; email: string };
  /** Maps a record's URL of a public file to its HTTP address. */
  resolveMediaUrl: (url: string) => string;
  /** The origin of shared links. */
  webUrl: string;
  /** Rendered under the sign-in form. */
  WelcomeAccessory?: ComponentType;
};

let dependencies: AppDependencies | undefined;

export function setDependencies(value: AppDependencies): void {
  dependencies = value;
}

export function getDependencies(): AppDependencies {
  if (!dependencies) throw new Error('getDependencies was called before registerApp.');
  return dependencies;
}
