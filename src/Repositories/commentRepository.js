import { requireValidText, TEXT_LIMITS } from '../Domain/text';
import { createId } from '../Utils/createId';
import { getProfile } from './settingsRepository';
import { findWorkOrderRow, requireWorkOrderRow } from './workOrderRows';

/** Lists the downloaded comments, then those written on this phone that no download has returned. */
export const listComments = async (database, workOrderId) => {
  const workOrderRow = await findWorkOrderRow(database, workOrderId);
  const siteComments = JSON.parse(workOrderRow?.siteComments ?? '[]');
  const siteCommentIds = new Set(siteComments.map(comment => comment.id));
  const localComments = await database.getAll(
    `SELECT id, authorId, authorName, body, createdAt, dirty, code AS syncError
     FROM comments LEFT JOIN uploadErrors ON uploadId = id
     WHERE workOrderId = ? ORDER BY comments.rowid`,
    [workOrderId],
  );
  return [
    ...siteComments,
    ...localComments.filter(comment => !siteCommentIds.has(comment.id)),
  ].map(({ dirty, syncError = null, ...comment }) => ({
    ...comment,
    isPending: Boolean(dirty),
    syncError,
  }));
};

export const addComment = (database, { workOrderId, body }) =>
  database.runTransaction(async transaction => {
    await requireWorkOrderRow(transaction, workOrderId);
    const { userId, displayName } = await getProfile(transaction);
    const commentId = createId();
    await transaction.run(
      `INSERT INTO comments (id, workOrderId, authorId, authorName, body, createdAt)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [
        commentId,
        workOrderId,
        userId,
        displayName,
        requireValidText(body, TEXT_LIMITS.comment),
        new Date().toISOString(),
      ],
    );
    return commentId;
  });

export const getCommentUpload = (database, commentId) =>
  database.getFirst(
    'SELECT id, workOrderId, body, createdAt FROM comments WHERE id = ?',
    [commentId],
  );

export const markCommentSent = (database, commentId) =>
  database.run('UPDATE comments SET dirty = 0 WHERE id = ?', [commentId]);

export const markCommentsUnsent = (database, workOrderId) =>
  database.run('UPDATE comments SET dirty = 1 WHERE workOrderId = ?', [
    workOrderId,
  ]);
