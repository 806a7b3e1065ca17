import { Component } from 'react';
import RecoveryScreen from './RecoveryScreen';

class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    if (!this.state.error) {
      return this.props.children;
    }
    return (
      <RecoveryScreen
        title="Something went wrong"
        message="That screen couldn't be shown. Your work is still saved on this phone."
        error={this.state.error}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}

export default ErrorBoundary;
