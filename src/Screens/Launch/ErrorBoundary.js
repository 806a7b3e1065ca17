import { Component } from 'react';
import RenderErrorScreen from './RenderErrorScreen';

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
      <RenderErrorScreen
        error={this.state.error}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}

export default ErrorBoundary;
