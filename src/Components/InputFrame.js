import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { radius, size } from '../Theme/tokens';

/** The box of a TextField or SelectField. An outline thickens its border without moving its content. */
const InputFrame = ({
  variant = 'outlined',
  isFocused = false,
  hasError = false,
  children,
}) => {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.frame,
        styles[variant],
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      {children}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  outlined: { borderRadius: radius.input },
  filled: {
    borderRadius: radius.input,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  pill: { borderRadius: size.control / 2 },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: {
    borderColor: colors.error,
    outlineColor: colors.error,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
}));

export default InputFrame;
