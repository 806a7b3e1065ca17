import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { fonts, radius } from '../Theme/tokens';
import Text from './Text';

const MIN_FONT_SIZE = 11;

const getInitials = name => {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
};

const Avatar = ({ name, size = 26, tone = 'primary', style }) => {
  const { theme } = useTheme();
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(size * 0.36));
  const shape = {
    width: size,
    height: size,
    backgroundColor: theme.colors[`${tone}Container`],
  };

  return (
    <View aria-hidden style={[styles.avatar, shape, style]}>
      <Text
        color={tone}
        allowFontScaling={false}
        style={[styles.initials, { fontSize, lineHeight: fontSize * 1.3 }]}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  initials: { fontFamily: fonts.bold },
});

export default Avatar;
