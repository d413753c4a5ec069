import { Directory, File, Paths } from 'expo-file-system';

import { CLIP_DIRECTORY } from 'app/domain/clip';
import type { ClipStorage } from 'app/services/clipStorage';

import { deleteIfPresent, getRecordingDirectory } from './audioFiles';

function getClipDirectory(): Directory {
  return new Directory(Paths.document, CLIP_DIRECTORY);
}

function getFile(filePath: string): File {
  return new File(Paths.document, filePath);
}

function listFiles(): string[] {
  const directory = getClipDirectory();
  if (!directory.exists) return [];
  return directory.list().map((entry) => `${CLIP_DIRECTORY}/${entry.name}`);
}

function writeFile(filePath: string, bytes: Uint8Array): void {
  getClipDirectory().create({ idempotent: true });
  // Cleanup deletes a temporary file that a power failure leaves.
  const temporaryFile = getFile(`${filePath}.tmp`);
  temporaryFile.write(bytes);
  temporaryFile.moveSync(getFile(filePath), { overwrite: true });
}

export function createClipStorage(): ClipStorage {
  return {
    getFreeBytes: () => Paths.availableDiskSpace,
    getUsedBytes: () => getClipDirectory().size ?? 0,
    listFiles,
    hasFile: (filePath) => getFile(filePath).exists,
    getFileUri: (filePath) => getFile(filePath).uri,
    readFile: (filePath) => getFile(filePath).bytes(),
    writeFile,
    deleteFile: (filePath) => deleteIfPresent(getFile(filePath)),
    deleteAllFiles: async () => {
      deleteIfPresent(getClipDirectory());
      deleteIfPresent(getRecordingDirectory());
    },
  };
}
