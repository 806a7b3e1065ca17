import { Paths } from 'expo-file-system';
import { existsSync, mkdtempSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import fileStorage from '../../src/Platform/fileStorage';

// Like the library, these classes throw for a missing entry, and `size` is then null.
jest.mock('expo-file-system', () => {
  const fs = require('node:fs');

  class Entry {
    constructor(...parts) {
      this.uri = parts.map(part => part.uri ?? part).join('/');
    }
    get exists() {
      return fs.existsSync(this.uri);
    }
    delete() {
      fs.rmSync(this.uri, { recursive: true });
    }
  }

  class Directory extends Entry {
    create({ idempotent }) {
      fs.mkdirSync(this.uri, { recursive: idempotent });
    }
    list() {
      return fs.readdirSync(this.uri, { withFileTypes: true });
    }
  }

  class File extends Entry {
    get size() {
      return this.exists ? fs.statSync(this.uri).size : null;
    }
    bytes() {
      return fs.promises.readFile(this.uri);
    }
    write(bytes) {
      fs.writeFileSync(this.uri, bytes);
    }
    copy(destination) {
      return fs.promises.copyFile(this.uri, destination.uri);
    }
    move(destination) {
      return fs.promises.rename(this.uri, destination.uri);
    }
  }

  return { Directory, File, Paths: {} };
});

const BYTES = Buffer.from('photo');

beforeEach(() => {
  Paths.document = mkdtempSync(
    path.join(process.env.TEST_TEMP_DIRECTORY, 'documents-'),
  );
});

test('importing moves the file out of its purgeable directory', async () => {
  const sourceUri = `${Paths.document}-cached.jpg`;
  writeFileSync(sourceUri, BYTES);

  await fileStorage.importFile(sourceUri, 'a.jpg');

  expect(await fileStorage.listFileNames()).toEqual(['a.jpg']);
  expect(existsSync(sourceUri)).toBe(false);
});

test('a temporary file is deleted by its URI', async () => {
  const uri = `${Paths.document}-picked.jpg`;
  writeFileSync(uri, BYTES);

  await fileStorage.deleteTemporaryFile(uri);

  expect(existsSync(uri)).toBe(false);
});

test('a copy outlives its original', async () => {
  await fileStorage.writeBytes('a.jpg', BYTES);

  await fileStorage.copyFile('a.jpg', 'b.jpg');
  await fileStorage.deleteFile('a.jpg');

  expect(await fileStorage.listFileNames()).toEqual(['b.jpg']);
});

test('a file stays readable after the documents directory moves', async () => {
  await fileStorage.writeBytes('a.jpg', BYTES);

  renameSync(Paths.document, `${Paths.document}-moved`);
  Paths.document += '-moved';

  const uri = fileStorage.getFileUri('a.jpg');
  expect(await fileStorage.readBytes(uri)).toEqual(BYTES);
});

test('a missing file has size 0', async () => {
  expect(await fileStorage.getFileSize('missing.jpg')).toBe(0);
});

test('deleting a missing file succeeds', async () => {
  await expect(fileStorage.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

test('no file is listed after deleteAllFiles', async () => {
  await fileStorage.writeBytes('a.jpg', BYTES);

  await fileStorage.deleteAllFiles();

  expect(await fileStorage.listFileNames()).toEqual([]);
});

test("an upload part has the shape of React Native's FormData", async () => {
  expect(await fileStorage.createUploadPart('a.jpg')).toEqual({
    uri: `${Paths.document}/photos/a.jpg`,
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});
