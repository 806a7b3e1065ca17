import EmptyState from './EmptyState';

const ErrorState = ({ onRetry }) => (
  <EmptyState
    icon="alert-circle-outline"
    tone="error"
    title="Couldn't load this"
    message="Your work is still saved on this phone. Try again, or restart the app."
    action={
      onRetry && { title: 'Try again', icon: 'refresh', onPress: onRetry }
    }
  />
);

export default ErrorState;
