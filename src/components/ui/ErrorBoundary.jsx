import { Component } from 'react';
import FatalError from './FatalError.jsx';

export default class ErrorBoundary extends Component {
  state = { broken: false };

  static getDerivedStateFromError() {
    return { broken: true };
  }

  componentDidCatch(error) {
    this.props.crashes.record('render_failed', error);
  }

  render() {
    return this.state.broken ? (
      <FatalError
        cause="crash"
        onRetry={() => this.setState({ broken: false })}
      />
    ) : (
      this.props.children
    );
  }
}
