import { useNavigation } from '@react-navigation/native';
import ListRow from '../../Components/ListRow';

const ConflictNoticeRow = ({ conflictNotice, style }) => {
  const navigation = useNavigation();
  const { workOrderId, workOrderNumber } = conflictNotice;

  return (
    <ListRow
      title={`${workOrderNumber} changed on the site`}
      subtitle={
        conflictNotice.replacedValues.length > 0
          ? 'Review what was replaced'
          : 'Your changes were kept'
      }
      icon="git-compare-outline"
      onPress={() => navigation.navigate('WorkOrderDetail', { workOrderId })}
      style={style}
    />
  );
};

export default ConflictNoticeRow;
