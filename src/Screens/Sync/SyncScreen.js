import { StyleSheet } from 'react-native';
import Footnote from '../../Components/Footnote';
import List from '../../Components/List';
import ListRow from '../../Components/ListRow';
import Screen from '../../Components/Screen';
import SectionLabel from '../../Components/SectionLabel';
import { useGetSyncOverviewQuery } from '../../Store/syncEndpoints';
import { spacing } from '../../Theme/tokens';
import { getItemKey, getItemType } from '../../Utils/sectionItems';
import buildSyncListItems from './buildSyncListItems';
import ConflictNoticeRow from './ConflictNoticeRow';
import FailedRecordCard from './FailedRecordCard';
import SyncSummaryCard from './SyncSummaryCard';
import WaitingRecordRow from './WaitingRecordRow';

const renderItem = ({ item }) => {
  switch (item.type) {
    case 'heading':
      return <SectionLabel>{item.title}</SectionLabel>;
    case 'failedRecord':
      // The key stops a recycled cell from keeping another record's open sheet or spinner.
      return (
        <FailedRecordCard
          key={item.key}
          record={item.record}
          style={styles.card}
        />
      );
    case 'conflictNotice':
      return (
        <ConflictNoticeRow
          conflictNotice={item.conflictNotice}
          style={styles.card}
        />
      );
    default:
      return (
        <WaitingRecordRow
          record={item.record}
          isFirst={item.isFirst}
          isLast={item.isLast}
          style={item.isLast && styles.card}
        />
      );
  }
};

const SyncScreen = ({ navigation }) => {
  const { data: overview, error, refetch } = useGetSyncOverviewQuery();
  const items = overview && buildSyncListItems(overview);

  return (
    <Screen title="Sync">
      <List
        data={items}
        error={error}
        onRetry={refetch}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        ListHeaderComponent={
          <SyncSummaryCard
            pendingCount={overview?.pendingRecords.length}
            style={styles.summary}
          />
        }
        ListFooterComponent={
          <>
            <ListRow
              title="Sync history"
              icon="time-outline"
              onPress={() => navigation.navigate('SyncHistory')}
              style={items?.length > 0 && styles.history}
            />
            <Footnote>
              Walkdown syncs by itself over Wi-Fi or cellular.
            </Footnote>
          </>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: { marginTop: spacing.md, marginBottom: spacing.gap },
  history: { marginTop: spacing.md },
  card: { marginBottom: spacing.gap },
});

export default SyncScreen;
