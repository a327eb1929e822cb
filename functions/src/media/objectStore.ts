import type { SignedUpload } from '@cortile/domain';

export type UploadConstraints = { contentType: string; size: number; lifetimeMs: number };

export interface ObjectStore {
  /** Signs a PUT that is bound to the key, type and size, and cannot overwrite. */
  signUpload(key: string, constraints: UploadConstraints): Promise<SignedUpload>;
  signDownload(key: string, lifetimeMs: number): Promise<string>;
  /** Missing keys are ignored. */
  removeObjects(keys: readonly string[]): Promise<void>;
  /** Removes every object whose key starts with `prefix`. End a directory's prefix with `/`. */
  removeByPrefix(prefix: string): Promise<void>;
  /** Replaces any object at `targetKey`. A missing source is ignored. */
  copyObject(sourceKey: string, targetKey: string): Promise<void>;
}
