import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { radius } from '../Theme/tokens';
import Icon from './Icon';

const IconTile = ({
  icon,
  tone = 'primary',
  size = 40,
  round = false,
  style,
}) => {
  const { theme } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: round ? radius.pill : radius.input,
    backgroundColor: theme.colors[`${tone}Container`],
  };

  return (
    <View style={[styles.tile, shape, style]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

export default IconTile;
