import Tag from './Tag';

const TAGS_BY_STATE = {
  pending: {
    label: 'Waiting to upload',
    tone: 'warning',
    icon: 'cloud-upload-outline',
  },
  failed: {
    label: 'Upload failed',
    tone: 'error',
    icon: 'alert-circle-outline',
  },
  synced: { label: 'Synced', tone: 'success', icon: 'cloud-done-outline' },
};

const SyncStateTag = ({
  state,
  label = TAGS_BY_STATE[state].label,
  ...tagProps
}) => <Tag {...TAGS_BY_STATE[state]} label={label} {...tagProps} />;

export default SyncStateTag;
