/** Absolute URIs of two PNG files in the cache directory, which the caller moves or deletes. */
export interface CutoutResult {
  /** The subject with its white border. */
  stickerUri: string;
  /** The subject alone. */
  cutoutUri: string;
}

export interface Cutout {
  /** Rejects when the photo at the absolute `photoUri` has no detectable subject. */
  run(photoUri: string): Promise<CutoutResult>;
  /** Resolves when a new `run` would start at once, without queueing behind an earlier one. */
  waitUntilIdle: () => Promise<void>;
}
