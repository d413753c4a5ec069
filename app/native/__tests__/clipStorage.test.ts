import fs from 'node:fs';

import { getRecordingDirectory } from 'app/native/audioFiles';
import { createClipStorage } from 'app/native/clipStorage';

import { File, Paths, setUpFileSystem } from './fileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('./fileSystemMock'));

const FILE_PATH = 'clips/night_1000.aac';
const BYTES = Uint8Array.of(1, 2, 3);
const clipStorage = createClipStorage();

setUpFileSystem();

test('is empty before the first clip', () => {
  expect(clipStorage.listFiles()).toEqual([]);
  expect(clipStorage.getUsedBytes()).toBe(0);
});

test('lists a written file by its relative path', () => {
  clipStorage.writeFile(FILE_PATH, BYTES);

  expect(clipStorage.listFiles()).toEqual([FILE_PATH]);
});

test('counts the size of a written file', () => {
  clipStorage.writeFile(FILE_PATH, BYTES);

  expect(clipStorage.getUsedBytes()).toBe(3);
});

test('replaces an existing file', async () => {
  clipStorage.writeFile(FILE_PATH, Uint8Array.of(9));
  clipStorage.writeFile(FILE_PATH, BYTES);

  expect(await clipStorage.readFile(FILE_PATH)).toEqual(BYTES);
});

test('an interrupted write leaves nothing at the file path', () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writePartially(bytes) {
    fs.writeFileSync(this.path, bytes.subarray(0, 1));
    throw new Error('No space left on device');
  });

  expect(() => clipStorage.writeFile(FILE_PATH, BYTES)).toThrow('No space left on device');
  expect(clipStorage.hasFile(FILE_PATH)).toBe(false);
});

test('finds a clip after an update moves the document directory', () => {
  clipStorage.writeFile(FILE_PATH, BYTES);
  fs.renameSync(Paths.document, `${Paths.document}-moved`);
  Paths.document = `${Paths.document}-moved`;

  expect(clipStorage.hasFile(FILE_PATH)).toBe(true);
  expect(clipStorage.getFileUri(FILE_PATH)).toMatch(/^file:.*-moved\/clips\/night_1000\.aac$/);
});

test('deleting a file twice is not an error', () => {
  clipStorage.writeFile(FILE_PATH, BYTES);
  clipStorage.deleteFile(FILE_PATH);
  clipStorage.deleteFile(FILE_PATH);

  expect(clipStorage.listFiles()).toEqual([]);
});

test('deleteAllFiles removes the clips and the temporary recordings', async () => {
  clipStorage.writeFile(FILE_PATH, BYTES);
  getRecordingDirectory().create();

  await clipStorage.deleteAllFiles();

  expect([...fs.readdirSync(Paths.document), ...fs.readdirSync(Paths.cache)]).toEqual([]);
});
