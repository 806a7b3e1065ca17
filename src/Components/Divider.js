import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

const Divider = ({ style }) => {
  const styles = useStyles();

  return <View style={[styles.line, style]} />;
};

const useStyles = makeStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.border },
}));

export default Divider;
