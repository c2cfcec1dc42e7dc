import { Component } from 'react';
import { FailureView } from './FailureView.js';

/** Catches render errors. Services live outside it, so the link and all edits survive a retry. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error, { componentStack }) {
    this.props.onCrash(error, componentStack);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <FailureView
        message="Lugtone could not show this screen. Your kits and edits are safe."
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}
