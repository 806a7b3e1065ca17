import { StyleSheet } from 'react-native';
import { spacing } from '../Theme/tokens';
import Text from './Text';

const Footnote = ({ children }) => (
  <Text
    variant="caption"
    color="textSecondary"
    align="center"
    style={styles.footnote}
  >
    {children}
  </Text>
);

const styles = StyleSheet.create({
  footnote: { marginTop: spacing.md },
});

export default Footnote;
