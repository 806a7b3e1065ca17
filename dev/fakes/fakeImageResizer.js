import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { SAMPLE_PHOTO_SIZE } from './fakePhotoPicker';

/** Copies the file unchanged, and records the options of each call. */
export const createFakeImageResizer = () => {
  const requestedOptions = [];

  return {
    resizeImage: async (uri, options) => {
      requestedOptions.push(options);
      const bytes = await readFile(fileURLToPath(uri));
      if (bytes.length === 0) {
        throw new Error(`Cannot decode the empty file at uri=${uri}`);
      }
      const resizedUri = `${uri}.resized.jpg`;
      await writeFile(fileURLToPath(resizedUri), bytes);
      return { uri: resizedUri, ...SAMPLE_PHOTO_SIZE };
    },
    getRequestedOptions: () => requestedOptions,
  };
};
