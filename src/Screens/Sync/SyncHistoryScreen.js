import { StyleSheet } from 'react-native';
import Footnote from '../../Components/Footnote';
import List from '../../Components/List';
import Screen from '../../Components/Screen';
import { useListSyncLogsQuery } from '../../Store/syncEndpoints';
import { spacing } from '../../Theme/tokens';
import SyncLogRow from './SyncLogRow';

const EMPTY_STATE = {
  icon: 'time-outline',
  title: 'No syncs yet',
  message: 'Pull down to sync. Each sync is listed here with its result.',
};

const SyncHistoryScreen = () => {
  const { data: syncLogs, error, refetch } = useListSyncLogsQuery();

  return (
    <Screen title="Sync history" back="arrow">
      <List
        data={syncLogs}
        error={error}
        onRetry={refetch}
        empty={EMPTY_STATE}
        keyExtractor={syncLog => syncLog.id}
        renderItem={({ item, index }) => (
          <SyncLogRow
            syncLog={item}
            isFirst={index === 0}
            isLast={index === syncLogs.length - 1}
          />
        )}
        contentContainerStyle={styles.list}
        ListFooterComponent={
          <Footnote>
            Automatic syncs that change nothing are not listed.
          </Footnote>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { paddingTop: spacing.md },
});

export default SyncHistoryScreen;
