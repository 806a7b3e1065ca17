import { Directory, File, Paths } from 'expo-file-system';

// iOS changes the container path on app update, so callers store file names and never URIs.
const getPhotoDirectory = () => new Directory(Paths.document, 'photos');

const getFile = fileName => new File(getPhotoDirectory(), fileName);

const prepareDestination = fileName => {
  getPhotoDirectory().create({ idempotent: true });
  return getFile(fileName);
};

const deleteIfPresent = entry => {
  if (entry.exists) {
    entry.delete();
  }
};

export default {
  importFile: async (sourceUri, fileName) =>
    new File(sourceUri).move(prepareDestination(fileName)),

  copyFile: async (fileName, newFileName) =>
    getFile(fileName).copy(prepareDestination(newFileName)),

  writeBytes: async (fileName, bytes) =>
    prepareDestination(fileName).write(bytes),

  readBytes: async uri => new File(uri).bytes(),

  getFileSize: async fileName => getFile(fileName).size ?? 0,

  deleteFile: async fileName => deleteIfPresent(getFile(fileName)),

  deleteTemporaryFile: async uri => deleteIfPresent(new File(uri)),

  deleteAllFiles: async () => deleteIfPresent(getPhotoDirectory()),

  listFileNames: async () => {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map(entry => entry.name) : [];
  },

  getFileUri: fileName => getFile(fileName).uri,

  createUploadPart: async fileName => ({
    uri: getFile(fileName).uri,
    name: fileName,
    type: 'image/jpeg',
  }),
};
