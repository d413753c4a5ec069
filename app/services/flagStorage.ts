export interface FlagStorage {
  /** Returns the stored values without validation, or an empty object. */
  readFlags: () => Promise<object>;
  writeFlags: (flags: object) => Promise<void>;
  deleteFlags: () => Promise<void>;
}
