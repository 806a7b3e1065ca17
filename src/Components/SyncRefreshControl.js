import { useTheme } from '@rneui/themed';
import { RefreshControl } from 'react-native';
import usePendingAction from '../Hooks/usePendingAction';
import useSyncNow from '../Hooks/useSyncNow';

/** Pull to refresh that runs a manual sync. On Android, ScrollView passes itself in `scrollViewProps.children`. */
const SyncRefreshControl = scrollViewProps => {
  const { colors } = useTheme().theme;
  const [handleRefresh, isRefreshing] = usePendingAction(useSyncNow());

  return (
    <RefreshControl
      {...scrollViewProps}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
};

export default SyncRefreshControl;
