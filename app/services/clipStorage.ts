/** Clip audio files. Each filePath is relative to the document directory. */
export interface ClipStorage {
  getFreeBytes: () => number;
  /** Returns the total size of the clip files. */
  getUsedBytes: () => number;
  /** Returns the filePath of every file in the clip directory. */
  listFiles: () => string[];
  hasFile: (filePath: string) => boolean;
  /** Returns a URI for a player or the recognizer. It can change when the app is updated. */
  getFileUri: (filePath: string) => string;
  readFile: (filePath: string) => Promise<Uint8Array>;
  /** Creates or replaces the file. An interrupted write leaves no partial file at filePath. */
  writeFile: (filePath: string, bytes: Uint8Array) => void;
  /** Does nothing when the file is missing. */
  deleteFile: (filePath: string) => void;
  /** Deletes every clip and every temporary recording. */
  deleteAllFiles: () => Promise<void>;
}
