import { Component, type ReactNode } from 'react';

import { Button } from '../button';
import { EmptyState } from '../empty-state';

/** After this many crashes in a row the sleeper is asked, so that a lasting fault cannot spin. */
const AUTOMATIC_RETRIES = 3;

interface Props {
  /** Names the problem inside. A new one is drawn afresh. */
  seed: string;
  onReplace: () => void;
  children: ReactNode;
}

interface State {
  seed: string;
  hasCrashed: boolean;
}

/** Turns a crash while drawing a problem into a request for another. */
export class ProblemBoundary extends Component<Props, State> {
  state = { seed: this.props.seed, hasCrashed: false };
  private crashes = 0;

  static getDerivedStateFromProps({ seed }: Props, state: State): State | null {
    return seed === state.seed ? null : { seed, hasCrashed: false };
  }

  static getDerivedStateFromError(): Partial<State> {
    return { hasCrashed: true };
  }

  componentDidCatch(): void {
    if (++this.crashes <= AUTOMATIC_RETRIES) this.props.onReplace();
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState icon="alert-triangle" title="This problem can't be shown">
        <Button kind="primary" label="Try another problem" onPress={this.props.onReplace} />
      </EmptyState>
    );
  }
}
