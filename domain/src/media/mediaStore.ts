export type MediaFile = { uri: string; size: number };

/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface MediaStore {
  /** Stores `file` under the key `path`. Repeating a finished upload succeeds. */
  upload(file: MediaFile, path: string, onProgress?: ProgressListener): Promise<{ url: string }>;
  /** Removes a file and its thumbnail, unless a saved record uses them. */
  remove(url: string): Promise<void>;
}
