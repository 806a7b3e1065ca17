import { StyleSheet } from 'react-native';
import { spacing } from '../Theme/tokens';
import Text from './Text';

const SectionLabel = ({ style, children }) => (
  <Text
    role="heading"
    variant="captionStrong"
    color="textSecondary"
    style={[styles.label, style]}
  >
    {children}
  </Text>
);

const styles = StyleSheet.create({
  label: { paddingTop: 6, paddingBottom: spacing.gap },
});

export default SectionLabel;
