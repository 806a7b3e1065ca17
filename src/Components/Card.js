import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { radius, spacing } from '../Theme/tokens';
import Touchable from './Touchable';

const Card = ({ style, ...containerProps }) => {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;

  return <Container style={[styles.card, style]} {...containerProps} />;
};

const useStyles = makeStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: 1,
    padding: spacing.card,
  },
}));

export default Card;
