import { postRecord } from './postRecord';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['CommentUpload']} comment
 * @returns {Promise<Schemas['UploadResult']>}
 */
export const postComment = (client, comment) =>
  postRecord(client, comment.id, { url: '/comments', data: comment });
