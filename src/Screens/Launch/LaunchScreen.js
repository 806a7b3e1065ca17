import { StyleSheet, View } from 'react-native';
import Logo from '../../Components/Logo';
import { lightPalette } from '../../Theme/palettes';

/** Continues the native launch screen while the database opens. */
const LaunchScreen = () => (
  <View style={styles.screen}>
    <Logo size={96} />
  </View>
);

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: lightPalette.header,
  },
});

export default LaunchScreen;
