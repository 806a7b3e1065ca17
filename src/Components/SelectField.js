import { StyleSheet } from 'react-native';
import useVoiceOverAnnouncement from '../Hooks/useVoiceOverAnnouncement';
import { size, spacing } from '../Theme/tokens';
import Field from './Field';
import Icon from './Icon';
import IconButton from './IconButton';
import InputFrame from './InputFrame';
import Text from './Text';
import Touchable from './Touchable';

const SelectField = ({
  label,
  required,
  error,
  icon,
  value,
  placeholder,
  onPress,
  onClear,
  style,
}) => {
  const canClear = Boolean(value && onClear);
  const displayedText = value || placeholder;
  useVoiceOverAnnouncement(error);

  return (
    <Field label={label} required={required} error={error} style={style}>
      <InputFrame hasError={Boolean(error)}>
        <Touchable
          aria-label={`${label}, ${displayedText}`}
          onPress={onPress}
          style={styles.button}
        >
          {icon && <Icon name={icon} color="textSecondary" />}
          <Text
            variant="input"
            color={value ? 'text' : 'textSecondary'}
            style={styles.value}
          >
            {displayedText}
          </Text>
          {!canClear && <Icon name="chevron-down" color="textSecondary" />}
        </Touchable>
        {canClear && (
          <IconButton
            icon="close-circle"
            iconSize={20}
            label={`Clear ${label.toLowerCase()}`}
            onPress={onClear}
          />
        )}
      </InputFrame>
    </Field>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.md,
  },
  value: { flex: 1 },
});

export default SelectField;
