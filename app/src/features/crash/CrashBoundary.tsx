import { Component, type ReactNode } from 'react';

interface Props {
  /** Shown in place of the children once they have thrown. */
  fallback(retry: () => void): ReactNode;
  children: ReactNode;
}

/** A class, since React has no hook for catching what a render throws. */
export class CrashBoundary extends Component<Props, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    const { fallback, children } = this.props;
    return this.state.hasCrashed ? fallback(() => this.setState({ hasCrashed: false })) : children;
  }
}
