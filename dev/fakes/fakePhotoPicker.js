import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

export const SAMPLE_PHOTO_PATH = path.join(__dirname, 'samplePhoto.jpg');
export const SAMPLE_PHOTO_BYTES = readFileSync(SAMPLE_PHOTO_PATH);
export const SAMPLE_PHOTO_SIZE = { width: 640, height: 480 };

/** Returns one sample photo for each call, unless a test has set the next result. */
export const createFakePhotoPicker = cacheDirectory => {
  const queuedResults = [];

  const writeCacheFile = async bytes => {
    const filePath = path.join(cacheDirectory, `${randomUUID()}.jpg`);
    await writeFile(filePath, bytes);
    return pathToFileURL(filePath).href;
  };

  const pickPhotos = async maxCount => {
    const getFiles = queuedResults.shift() ?? (() => [SAMPLE_PHOTO_BYTES]);
    const files = await getFiles();
    return Promise.all(files.slice(0, maxCount).map(writeCacheFile));
  };

  return {
    takePhoto: () => pickPhotos(1),
    choosePhotos: pickPhotos,
    /** `files` is an array of file contents (empty: cancelled), or a promise of one. */
    setNextFiles: files => {
      queuedResults.push(() => files);
    },
    setNextError: code => {
      queuedResults.push(() => {
        throw Object.assign(new Error(`Picker failed: ${code}`), { code });
      });
    },
  };
};
