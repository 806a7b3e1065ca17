import { mkdirSync, renameSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const createFakeFileStorage = initialDirectory => {
  let directory = initialDirectory;
  mkdirSync(directory);

  const getFilePath = fileName => path.join(directory, fileName);
  const deleteFile = fileName => fs.rm(getFilePath(fileName), { force: true });
  const listFileNames = () => fs.readdir(directory);

  return {
    importFile: (sourceUri, fileName) =>
      fs.rename(fileURLToPath(sourceUri), getFilePath(fileName)),
    copyFile: (fileName, newFileName) =>
      fs.copyFile(getFilePath(fileName), getFilePath(newFileName)),
    writeBytes: (fileName, bytes) => fs.writeFile(getFilePath(fileName), bytes),
    readBytes: async uri =>
      new Uint8Array(await fs.readFile(fileURLToPath(uri))),
    getFileSize: async fileName =>
      statSync(getFilePath(fileName), { throwIfNoEntry: false })?.size ?? 0,
    deleteFile,
    deleteTemporaryFile: uri => fs.rm(fileURLToPath(uri), { force: true }),
    listFileNames,
    deleteAllFiles: async () => {
      await Promise.all((await listFileNames()).map(deleteFile));
    },
    getFileUri: fileName => pathToFileURL(getFilePath(fileName)).href,
    createUploadPart: async fileName =>
      new File([await fs.readFile(getFilePath(fileName))], fileName, {
        type: 'image/jpeg',
      }),
    /** Changes the path of the documents directory, as an iOS app update does. */
    relocateDirectory: () => {
      const newDirectory = `${directory}-relocated`;
      renameSync(directory, newDirectory);
      directory = newDirectory;
    },
  };
};
