import { makeStyles, useTheme } from '@rneui/themed';
import { TextInput, View } from 'react-native';
import {
  BAR_MAX_FONT_SCALE,
  radius,
  size,
  spacing,
  typography,
} from '../Theme/tokens';
import Icon from './Icon';
import IconButton from './IconButton';

const SearchPill = ({
  value,
  onChangeText,
  placeholder,
  onSurface = false,
  style,
}) => {
  const styles = useStyles();
  const { theme } = useTheme();
  const textColor = onSurface ? 'text' : 'onHeader';
  const hintColor = onSurface ? 'textSecondary' : 'onHeaderSecondary';

  return (
    <View style={[styles.pill, onSurface && styles.onSurface, style]}>
      <Icon name="search-outline" size={18} color={hintColor} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={theme.colors[hintColor]}
        selectionColor={theme.colors.accent}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={theme.mode}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={[styles.input, { color: theme.colors[textColor] }]}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          iconSize={20}
          label="Clear search text"
          color={hintColor}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.card,
    borderRadius: radius.pill,
    backgroundColor: colors.headerControl,
  },
  onSurface: { backgroundColor: colors.background },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    height: size.touchTarget,
    paddingHorizontal: spacing.sm,
  },
}));

export default SearchPill;
