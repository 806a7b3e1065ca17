import { postComment } from '../API/commentApi';
import {
  getCommentUpload,
  markCommentSent,
} from '../Repositories/commentRepository';
import { markAwaitingDownload } from '../Repositories/workOrderRows';

export const uploadComment = async ({ database, client }, commentId) => {
  const comment = await getCommentUpload(database, commentId);
  if (comment) {
    await postComment(client, comment);
    await database.runTransaction(async transaction => {
      await markCommentSent(transaction, commentId);
      await markAwaitingDownload(transaction, comment.workOrderId);
    });
  }
};
