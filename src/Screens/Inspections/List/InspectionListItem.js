import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import ListRow from '../../../Components/ListRow';
import SectionLabel from '../../../Components/SectionLabel';
import { spacing } from '../../../Theme/tokens';
import { formatNumber } from '../../../Utils/formatNumber';
import CompletedCard from './CompletedCard';
import DraftCard from './DraftCard';
import OccurrenceRow from './OccurrenceRow';

const InspectionListItem = ({ item, onStart, onDiscard, onShowAllDue }) => {
  const navigation = useNavigation();
  const { record } = item;
  const openScreen = routeName =>
    navigation.navigate(routeName, { inspectionId: record.id });

  switch (item.type) {
    case 'heading':
      return <SectionLabel>{item.title}</SectionLabel>;
    case 'occurrence':
      return (
        <OccurrenceRow
          occurrence={record}
          isFirst={item.isFirst}
          isLast={item.isLast}
          onPress={() =>
            onStart({
              templateId: record.templateId,
              accountId: record.accountId,
              occurrenceId: record.id,
            })
          }
          style={item.isLast && styles.spaced}
        />
      );
    case 'showAllDue':
      return (
        <ListRow
          title={`Show all ${formatNumber(item.dueCount)}`}
          titleColor="primary"
          isFirst={false}
          onPress={onShowAllDue}
          style={styles.spaced}
        />
      );
    case 'draft':
      return (
        <DraftCard
          draft={record}
          onPress={() => openScreen('InspectionForm')}
          onDiscardPress={() => onDiscard(record)}
          style={styles.spaced}
        />
      );
    default:
      return (
        <CompletedCard
          inspection={record}
          onPress={() => openScreen('InspectionResult')}
          style={styles.spaced}
        />
      );
  }
};

const styles = StyleSheet.create({
  spaced: { marginBottom: spacing.gap },
});

export default InspectionListItem;
