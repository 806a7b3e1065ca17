import { postComment } from '../API/commentApi';
import {
  getCommentUpload,
  markCommentSent,
} from '../Repositories/commentRepository';

export const uploadComment = async ({ database, client }, commentId) => {
  const comment = await getCommentUpload(database, commentId);
  if (comment) {
    await postComment(client, comment);
    await markCommentSent(database, commentId);
  }
};
