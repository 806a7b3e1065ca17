import { makeStyles, useTheme } from '@rneui/themed';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { countCharacters } from '../Domain/text';
import { MAX_FONT_SCALE, size, spacing, typography } from '../Theme/tokens';
import { formatNumber } from '../Utils/formatNumber';
import Field from './Field';
import Icon from './Icon';
import IconButton from './IconButton';
import InputFrame from './InputFrame';

/** `maxCount` adds a counter. It does not truncate, so pasted text is never lost. */
const TextField = ({
  label,
  required,
  error,
  hint,
  icon,
  maxCount,
  multiline = false,
  minHeight = size.touchTarget,
  variant,
  trailing,
  secureTextEntry = false,
  value,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) => {
  const styles = useStyles();
  const { theme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const characterCount = maxCount ? countCharacters(value ?? '') : 0;

  const handleFocus = event => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <Field
      label={label}
      required={required}
      error={error}
      hint={hint}
      counter={
        maxCount &&
        `${formatNumber(characterCount)} / ${formatNumber(maxCount)}`
      }
      isOverLimit={characterCount > maxCount}
      style={style}
    >
      <InputFrame
        variant={variant}
        isFocused={isFocused}
        hasError={Boolean(error)}
      >
        {icon && <Icon name={icon} color="textSecondary" style={styles.icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint || undefined}
          value={value}
          multiline={multiline}
          secureTextEntry={secureTextEntry && !isRevealed}
          keyboardAppearance={theme.mode}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={theme.colors.textSecondary}
          cursorColor={theme.colors.primary}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, multiline && styles.multiline, { minHeight }]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </InputFrame>
    </Field>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  icon: { marginLeft: spacing.md, marginRight: -2 },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: spacing.md,
    color: colors.text,
  },
  multiline: {
    maxHeight: 240,
    lineHeight: 22,
    paddingTop: 13,
    paddingBottom: 13,
    textAlignVertical: 'top',
  },
}));

export default TextField;
