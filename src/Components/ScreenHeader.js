import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_MAX_FONT_SCALE, size, spacing } from '../Theme/tokens';
import IconButton from './IconButton';
import Text from './Text';
import Touchable from './Touchable';

const BACK_BUTTONS = {
  arrow: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Cancel' },
};
const ICON_PROPS = { color: 'onHeader', iconSize: 24 };
const TEXT_PROPS = {
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
};

const ScreenHeader = ({ title, subtitle, back, onBack, action, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        <View style={styles.side}>
          {back && (
            <IconButton
              {...BACK_BUTTONS[back]}
              {...ICON_PROPS}
              onPress={onBack}
            />
          )}
        </View>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="header"
            color="onHeader"
            {...TEXT_PROPS}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="onHeaderSecondary" {...TEXT_PROPS}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={[styles.side, styles.trailingSide]}>
          {action?.icon && <IconButton {...action} {...ICON_PROPS} />}
          {action && !action.icon && (
            <Touchable onPress={action.onPress} style={styles.textAction}>
              <Text variant="label" color="onHeader" {...TEXT_PROPS}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </View>
      {children ? <View style={styles.content}>{children}</View> : null}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  header: { backgroundColor: colors.header },
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
  },
  side: { minWidth: 52 },
  trailingSide: { alignItems: 'flex-end' },
  titles: { flex: 1, gap: 2 },
  textAction: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
}));

export default ScreenHeader;
