import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import useIsLargeText from '../Hooks/useIsLargeText';
import { DISABLED_OPACITY, radius, spacing } from '../Theme/tokens';
import Divider from './Divider';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

/** Draws its own part of a grouped card, so that the rows of a group can be cells of a virtualised list. */
const ListRow = ({
  title,
  titleColor = 'text',
  subtitle,
  icon,
  tone,
  value,
  trailing,
  onPress,
  disabled,
  isSelected,
  showChevron = Boolean(onPress) && isSelected === undefined,
  isFirst = true,
  isLast = true,
  style,
  children,
  ...accessibilityProps
}) => {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const Row = onPress ? Touchable : View;
  const radioProps =
    isSelected === undefined
      ? {}
      : { role: 'radio', 'aria-checked': isSelected };

  return (
    <View
      style={[
        styles.frame,
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}
    >
      <Row
        onPress={onPress}
        disabled={disabled}
        style={[styles.row, disabled && styles.disabled]}
        {...radioProps}
        {...accessibilityProps}
      >
        {icon && !isLargeText && <IconTile icon={icon} tone={tone} />}
        <View style={styles.content}>
          <View style={styles.titleLine}>
            <Text variant="label" color={titleColor} style={styles.title}>
              {title}
            </Text>
            {value ? <Text color="textSecondary">{value}</Text> : null}
          </View>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing}
        {isSelected && (
          <Icon name="checkmark-circle" size={24} color="primary" />
        )}
        {showChevron && (
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        )}
      </Row>
      {!isLast && <Divider style={styles.divider} />}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: 9,
  },
  disabled: { opacity: DISABLED_OPACITY },
  content: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  title: { flexGrow: 1, flexShrink: 1 },
  divider: { marginHorizontal: spacing.card },
}));

export default ListRow;
