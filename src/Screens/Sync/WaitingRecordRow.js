import { useNavigation } from '@react-navigation/native';
import ListRow from '../../Components/ListRow';
import { formatCount } from '../../Utils/formatNumber';
import { RECORD_TYPES } from './recordTypes';

const describeUnsentParts = ({ commentCount, photoCount }) =>
  [
    commentCount > 0 && formatCount(commentCount, 'comment'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ]
    .filter(Boolean)
    .join(', ');

const WaitingRecordRow = ({ record, ...rowProps }) => {
  const navigation = useNavigation();
  const { label, icon, openRecord } = RECORD_TYPES[record.recordType];
  const details = describeUnsentParts(record) || record.accountName;

  return (
    <ListRow
      title={record.title}
      subtitle={details ? `${label} · ${details}` : label}
      icon={icon}
      onPress={() => openRecord(navigation, record.recordId)}
      {...rowProps}
    />
  );
};

export default WaitingRecordRow;
