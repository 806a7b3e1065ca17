import { makeStyles } from '@rneui/themed';
import useSingleFlight from '../Hooks/useSingleFlight';
import {
  DISABLED_OPACITY,
  radius,
  REDUCED_MAX_FONT_SCALE,
  size,
  spacing,
} from '../Theme/tokens';
import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';
import Touchable from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'onPrimary',
  link: 'primary',
};
const SMALL_BUTTON_HIT_SLOP = { top: 6, bottom: 6 };

/** Presses are ignored while the promise that `onPress` returned is pending. */
const Button = ({
  title,
  icon,
  variant = 'primary',
  compact = false,
  grow = false,
  disabled = false,
  loading = false,
  maxFontSizeMultiplier = grow ? REDUCED_MAX_FONT_SCALE : undefined,
  onPress,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const handlePress = useSingleFlight(() => onPress());
  const color = CONTENT_COLORS[variant];
  const isLink = variant === 'link';
  const isSmall = compact || isLink;
  const filledTextVariant = compact ? 'label' : 'cardTitle';

  return (
    <Touchable
      aria-label={title}
      aria-busy={loading}
      disabled={disabled || loading}
      hitSlop={isSmall ? SMALL_BUTTON_HIT_SLOP : undefined}
      onPress={handlePress}
      style={[
        styles.button,
        compact && styles.compact,
        styles[variant],
        grow && styles.grow,
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {loading && <Spinner aria-hidden color={color} />}
      {!loading && icon && (
        <Icon name={icon} size={isSmall ? 18 : 20} color={color} />
      )}
      <Text
        variant={isLink ? 'fieldLabel' : filledTextVariant}
        color={color}
        align={isLink ? 'left' : 'center'}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  compact: { minHeight: 44, paddingHorizontal: spacing.screen },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.primaryContainer },
  danger: { backgroundColor: colors.error },
  link: { minHeight: 36, gap: 6, paddingHorizontal: 0 },
  grow: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
  disabled: { opacity: DISABLED_OPACITY },
  title: { flexShrink: 1 },
}));

export default Button;
