import { StyleSheet } from 'react-native';
import { spacing } from '../Theme/tokens';
import Spinner from './Spinner';

const LoadingState = () => (
  <Spinner
    accessible
    role="progressbar"
    aria-label="Loading"
    size="large"
    style={styles.spinner}
  />
);

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});

export default LoadingState;
