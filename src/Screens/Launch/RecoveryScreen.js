import { makeStyles } from '@rneui/themed';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Card from '../../Components/Card';
import EmptyState from '../../Components/EmptyState';
import ScreenHeader from '../../Components/ScreenHeader';
import Text from '../../Components/Text';
import { usePlatform } from '../../Context/PlatformContext';
import { spacing } from '../../Theme/tokens';

/** Uses neither the store nor the navigator, because either may be what failed. */
const RecoveryScreen = ({ title, message, error, onRetry }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { deviceInfo } = usePlatform();

  return (
    <View style={styles.screen}>
      <ScreenHeader title="Walkdown" />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.screen + insets.bottom },
        ]}
      >
        <EmptyState
          icon="construct-outline"
          tone="warning"
          title={title}
          message={message}
          action={{ title: 'Try again', icon: 'refresh', onPress: onRetry }}
        />
        <Card style={styles.details}>
          <Text variant="captionStrong">
            If this keeps happening, tell your administrator
          </Text>
          <Text selectable variant="caption" color="textSecondary">
            {`Walkdown ${deviceInfo.getAppVersion()} · ${error.message}`}
          </Text>
        </Card>
      </ScrollView>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  details: { gap: spacing.xs, marginHorizontal: spacing.screen },
}));

export default RecoveryScreen;
