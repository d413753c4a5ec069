import type { ClipStorage } from 'app/services/clipStorage';
import { decodeBase64, encodeBase64 } from 'dev/samples/base64';

/** The audio that a temporary recording holds on disk. Consumed frames are removed. */
export interface FakeRecordingFile {
  frames: Uint8Array[];
}

/** Seeded clips share their audio, so each distinct content is stored once. */
type FakeClipStorageState = { contentBase64: string; filePaths: string[] }[];

export const CLIP_URI_PREFIX = 'data:audio/aac;base64,';

export class FakeClipStorage implements ClipStorage {
  freeBytes = 32_000_000_000;
  readonly recordingFiles = new Set<FakeRecordingFile>();
  private readonly files = new Map<string, Uint8Array>();

  getFreeBytes(): number {
    return this.freeBytes;
  }

  getUsedBytes(): number {
    return [...this.files.values()].reduce((total, bytes) => total + bytes.length, 0);
  }

  listFiles(): string[] {
    return [...this.files.keys()];
  }

  hasFile(filePath: string): boolean {
    return this.files.has(filePath);
  }

  /** Returns a data URL, which a browser can play and FakeSpeech can decode. */
  getFileUri(filePath: string): string {
    return CLIP_URI_PREFIX + encodeBase64(this.files.get(filePath) ?? new Uint8Array());
  }

  async readFile(filePath: string): Promise<Uint8Array> {
    const bytes = this.files.get(filePath);
    if (!bytes) throw new Error(`No file exists at ${filePath}`);
    return bytes;
  }

  writeFile(filePath: string, bytes: Uint8Array): void {
    if (bytes.length > this.freeBytes) {
      throw new Error(`Cannot write ${bytes.length} bytes with freeBytes ${this.freeBytes}`);
    }
    this.files.set(filePath, bytes);
  }

  deleteFile(filePath: string): void {
    this.files.delete(filePath);
  }

  async deleteAllFiles(): Promise<void> {
    this.files.clear();
    this.recordingFiles.clear();
  }

  exportState(): FakeClipStorageState {
    const filePaths = this.listFiles();
    return [...new Set(this.files.values())].map((bytes) => ({
      contentBase64: encodeBase64(bytes),
      filePaths: filePaths.filter((filePath) => this.files.get(filePath) === bytes),
    }));
  }

  importState(state: FakeClipStorageState): void {
    this.files.clear();
    for (const { contentBase64, filePaths } of state) {
      const bytes = decodeBase64(contentBase64);
      filePaths.forEach((filePath) => this.files.set(filePath, bytes));
    }
  }
}
