const readBytes = async uri => {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
};

/** Stores photos in the origin private file system, so that they survive a reload. */
export const createBrowserFileStorage = async () => {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle('photos', { create: true });
  const entriesByFileName = new Map();

  const addEntry = async handle => {
    const file = await handle.getFile();
    entriesByFileName.set(file.name, { file, uri: URL.createObjectURL(file) });
  };

  const writeBytes = async (fileName, bytes) => {
    const handle = await directory.getFileHandle(fileName, { create: true });
    const stream = await handle.createWritable();
    await stream.write(bytes);
    await stream.close();
    await addEntry(handle);
  };

  const deleteFile = async fileName => {
    if (entriesByFileName.delete(fileName)) {
      await directory.removeEntry(fileName);
    }
  };

  const getFile = fileName => entriesByFileName.get(fileName)?.file;

  for await (const handle of directory.values()) {
    await addEntry(handle);
  }

  return {
    importFile: async (sourceUri, fileName) =>
      writeBytes(fileName, await readBytes(sourceUri)),
    copyFile: (fileName, newFileName) =>
      writeBytes(newFileName, getFile(fileName)),
    writeBytes,
    readBytes,
    getFileSize: async fileName => getFile(fileName)?.size ?? 0,
    deleteFile,
    deleteTemporaryFile: async uri => URL.revokeObjectURL(uri),
    listFileNames: async () => [...entriesByFileName.keys()],
    deleteAllFiles: async () => {
      await Promise.all([...entriesByFileName.keys()].map(deleteFile));
    },
    getFileUri: fileName => entriesByFileName.get(fileName)?.uri ?? 'data:,',
    createUploadPart: async fileName => getFile(fileName),
  };
};
