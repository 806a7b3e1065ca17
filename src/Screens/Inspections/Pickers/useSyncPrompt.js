import { useSelector } from 'react-redux';
import useSyncNow from '../../../Hooks/useSyncNow';
import { selectIsConnected, selectIsSyncing } from '../../../Store/syncSlice';

/** Returns the empty state of a picker whose records, named by `pluralNoun`, are not downloaded. */
const useSyncPrompt = (pluralNoun, icon) => {
  const syncNow = useSyncNow();
  const isConnected = useSelector(selectIsConnected);
  const isSyncing = useSelector(selectIsSyncing);

  return {
    icon,
    title: `No ${pluralNoun} yet`,
    message: isConnected
      ? `Sync to download your organisation's ${pluralNoun}. If none appear, ask your administrator to add them.`
      : `Connect to Wi-Fi or a cellular network, then sync to download your organisation's ${pluralNoun}.`,
    action: {
      title: 'Sync now',
      icon: 'sync-outline',
      disabled: !isConnected,
      loading: isSyncing,
      onPress: syncNow,
    },
  };
};

export default useSyncPrompt;
