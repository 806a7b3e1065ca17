import { listPendingRecords } from '../../src/Repositories/pendingRecordRepository';
import { readConflictNotices } from './workOrderActions';

/** The actions that delete unsent work, each after a typed confirmation in the app. */
export const deletionActions = {
  discardRejectedRecord: async ({ saveLog }, phone) => {
    const records = await listPendingRecords(phone.database);
    const record = records.find(({ canDiscard }) => canDiscard);
    if (record) {
      saveLog.withdraw({ username: phone.username, recordId: record.recordId });
      await phone.sync.discardRecord(record);
    }
  },

  signOut: async ({ saveLog }, phone) => {
    await readConflictNotices(phone);
    for (const { recordId } of await listPendingRecords(phone.database)) {
      saveLog.withdraw({ username: phone.username, recordId });
    }
    phone.draft = null;
    phone.openForm = null;
    await phone.session.signOut();
  },
};
