import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import useStatusBanner from '../Hooks/useStatusBanner';
import useVoiceOverAnnouncement from '../Hooks/useVoiceOverAnnouncement';
import TabBarItem from './TabBarItem';
import useSyncBadge from './useSyncBadge';

const TABS_BY_ROUTE_NAME = {
  Inspections: { label: 'Inspections', icon: 'clipboard' },
  WorkOrders: { label: 'Work Orders', icon: 'build' },
  Sync: { label: 'Sync', icon: 'sync' },
  More: { label: 'More', icon: 'ellipsis-horizontal-circle' },
};

const TabBar = ({ state, navigation, insets }) => {
  const styles = useStyles();
  const syncBadge = useSyncBadge();
  // Every screen has a banner. The one tab bar announces it, so that VoiceOver reads it once.
  useVoiceOverAnnouncement(useStatusBanner()?.message);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          {...TABS_BY_ROUTE_NAME[route.name]}
          badge={route.name === 'Sync' ? syncBadge : null}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
}));

export default TabBar;
