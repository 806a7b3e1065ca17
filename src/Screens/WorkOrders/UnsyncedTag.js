import SyncStateTag from '../../Components/SyncStateTag';

/** The sync state of a work order or comment. A synced record shows nothing. */
const UnsyncedTag = ({ record }) => {
  if (record.syncError) {
    return <SyncStateTag plain state="failed" />;
  }
  return record.isPending ? (
    <SyncStateTag plain state="pending" label="Not synced" />
  ) : null;
};

export default UnsyncedTag;
