import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { REDUCED_MAX_FONT_SCALE, spacing } from '../Theme/tokens';
import OptionButton from './OptionButton';

// The number of characters, at the default text size, that fit in one row of buttons 320 points wide.
const MAX_ROW_CHARACTER_COUNT = 26;

/** A group of equal-width radio buttons, stacked when `vertical` is set or the labels do not fit in a row. */
const OptionButtons = ({
  options,
  value,
  onChange,
  vertical = false,
  hasEmptyColumn = false,
  style,
  ...accessibilityProps
}) => {
  const { fontScale } = useWindowDimensions();
  const rowFontScale = Math.min(fontScale, REDUCED_MAX_FONT_SCALE);
  const columnCount = options.length + (hasEmptyColumn ? 1 : 0);
  const maxLabelLength = Math.max(
    ...options.map(option => option.label.length),
  );
  const isStacked =
    vertical ||
    maxLabelLength * columnCount * rowFontScale > MAX_ROW_CHARACTER_COUNT;

  return (
    <View
      role="radiogroup"
      style={[styles.group, !isStacked && styles.row, style]}
      {...accessibilityProps}
    >
      {options.map(option => (
        <OptionButton
          key={String(option.value)}
          label={option.label}
          tone={option.tone}
          icon={option.icon}
          isSelected={option.value === value}
          vertical={isStacked}
          onPress={() => onChange(option.value)}
        />
      ))}
      {!isStacked && hasEmptyColumn && <View style={styles.emptyColumn} />}
    </View>
  );
};

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  // The padding equals a button's padding and border, so that both get the same width.
  emptyColumn: { flex: 1, padding: 3 },
  row: { flexDirection: 'row' },
});

export default OptionButtons;
