import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../Theme/tokens';

/** `onHeightChange` receives the height that stays visible above an open keyboard. */
const ScreenFooter = ({ onHeightChange, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.footer, { paddingBottom: insets.bottom }]}
    >
      <View
        onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
        style={styles.actions}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  footer: {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
}));

export default ScreenFooter;
