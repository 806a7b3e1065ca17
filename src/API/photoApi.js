import { postRecord } from './postRecord';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['PhotoUpload']} photo
 * @returns {Promise<Schemas['PhotoUploadResult']>}
 */
export const postPhoto = (client, photo, filePart) => {
  const form = new FormData();
  for (const field of ['id', 'ownerType', 'ownerId', 'takenAt']) {
    form.append(field, photo[field]);
  }
  form.append('file', filePart);
  return postRecord(client, photo.id, {
    url: '/photos',
    data: form,
    // Android's networking module refuses a form under any other content type.
    headers: { 'Content-Type': 'multipart/form-data' },
  });
};

/** @returns {Promise<Uint8Array>} */
export const fetchPhotoBytes = async (client, remoteUrl) =>
  new Uint8Array(
    await client.sendRequest({
      url: remoteUrl,
      responseType: 'arraybuffer',
      isSiteResponse: ({ headers }) => headers['content-type'] === 'image/jpeg',
    }),
  );
