import ScrollableEmptyState from './ScrollableEmptyState';

const ErrorState = ({ onRetry }) => (
  <ScrollableEmptyState
    icon="alert-circle-outline"
    tone="error"
    title="Couldn't load this"
    message="Your work is still saved on this phone. Try again, or restart the app."
    action={{ title: 'Try again', icon: 'refresh', onPress: onRetry }}
  />
);

export default ErrorState;
