import { makeStyles } from '@rneui/themed';
import { radius, REDUCED_MAX_FONT_SCALE, size, spacing } from '../Theme/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const HIT_SLOP = { top: 6, bottom: 6 };
const CHECKABLE_ROLES = ['checkbox', 'radio'];

const Chip = ({
  label,
  icon,
  isSelected = false,
  role = 'button',
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  const stateProps = CHECKABLE_ROLES.includes(role)
    ? { 'aria-checked': isSelected }
    : { 'aria-selected': isSelected };

  return (
    <Touchable
      role={role}
      aria-label={label}
      hitSlop={HIT_SLOP}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...stateProps}
      {...touchableProps}
    >
      <Text
        variant="fieldLabel"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {icon && <Icon name={icon} size={16} color={color} />}
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    minHeight: 36,
    minWidth: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.card,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));

export default Chip;
