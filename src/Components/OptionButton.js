import { makeStyles, useTheme } from '@rneui/themed';
import { radius, REDUCED_MAX_FONT_SCALE, size, spacing } from '../Theme/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const OptionButton = ({
  label,
  tone = 'primary',
  icon,
  isSelected,
  vertical,
  onPress,
}) => {
  const styles = useStyles();
  const { colors } = useTheme().theme;
  const toneStyle = {
    borderColor: colors[tone],
    outlineColor: colors[tone],
    backgroundColor: colors[`${tone}Container`],
  };

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[
        styles.option,
        vertical ? styles.stacked : styles.inline,
        isSelected && [styles.selected, toneStyle],
      ]}
    >
      {vertical && (
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          color={isSelected ? tone : 'inputBorder'}
        />
      )}
      {!vertical && isSelected && icon && (
        <Icon name={icon} size={18} color={tone} />
      )}
      <Text
        variant="label"
        color={isSelected ? tone : 'text'}
        maxFontSizeMultiplier={vertical ? undefined : REDUCED_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  option: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  inline: { flex: 1, justifyContent: 'center', gap: spacing.xs, padding: 2 },
  stacked: {
    gap: spacing.gap,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  selected: { outlineStyle: 'solid', outlineWidth: 1 },
  label: { flexShrink: 1 },
}));

export default OptionButton;
