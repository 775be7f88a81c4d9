import { Component } from 'react';

// Above the providers, where no error screen can be drawn. It ends the app through the global
// handler, which keeps the error's message out of the crash report.
export default class LastBoundary extends Component {
  state = { broken: false };

  static getDerivedStateFromError = () => ({ broken: true });

  componentDidCatch(error) {
    ErrorUtils.reportFatalError(error);
  }

  render() {
    return this.state.broken ? null : this.props.children;
  }
}
