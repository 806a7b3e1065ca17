import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import Logo from '../../Components/Logo';

/** Continues the native launch screen while the database opens. */
const LaunchScreen = () => {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening Walkdown"
      style={styles.screen}
    >
      <Logo size={96} />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
  },
}));

export default LaunchScreen;
