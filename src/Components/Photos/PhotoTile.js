import { StyleSheet } from 'react-native';
import Touchable from '../Touchable';

const PhotoTile = ({ style, ...touchableProps }) => (
  <Touchable style={[styles.tile, style]} {...touchableProps} />
);

const styles = StyleSheet.create({
  tile: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: 8,
    overflow: 'hidden',
  },
});

export default PhotoTile;
