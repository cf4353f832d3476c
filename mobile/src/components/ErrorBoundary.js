import { Component, createContext, useContext } from 'react';

const ResetContext = createContext(null);

/** Returns, in a boundary's `fallback`, the function that renders its children again. */
export function useErrorBoundaryReset() {
  return useContext(ResetContext);
}

/** Shows `fallback` after a render error in `children`, which would otherwise end the app. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  resetError = () => this.setState({ hasError: false });

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ResetContext value={this.resetError}>{this.props.fallback}</ResetContext>;
  }
}

export default ErrorBoundary;
