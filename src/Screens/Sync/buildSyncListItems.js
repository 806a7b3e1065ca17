import { prependHeading } from '../../Utils/sectionItems';

const buildSyncListItems = ({ pendingRecords, conflictNotices }) => {
  const failedItems = pendingRecords
    .filter(record => record.syncError)
    .map(record => ({ type: 'failedRecord', key: record.recordId, record }));
  const conflictItems = conflictNotices.map(conflictNotice => ({
    type: 'conflictNotice',
    key: conflictNotice.id,
    conflictNotice,
  }));
  const waitingItems = pendingRecords
    .filter(record => !record.syncError)
    .map((record, index, records) => ({
      type: 'waitingRecord',
      key: record.recordId,
      record,
      isFirst: index === 0,
      isLast: index === records.length - 1,
    }));

  return [
    ...prependHeading('Needs attention', [...failedItems, ...conflictItems]),
    ...prependHeading('Waiting', waitingItems),
  ];
};

export default buildSyncListItems;
