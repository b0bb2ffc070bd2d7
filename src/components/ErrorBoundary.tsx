import {Component, type ReactNode} from 'react';
import {Card} from './Card';
import {ScreenLayout} from './ScreenLayout';
import {StateMessage} from './StateMessage';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a screen that throws while rendering. The services run outside React and continue. */
export class ErrorBoundary extends Component<
  {children: ReactNode},
  ErrorBoundaryState
> {
  override state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  override render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScreenLayout title="Downrange">
        <Card>
          <StateMessage
            tone="caution"
            title="This screen stopped working"
            message="Tracking, voice and downloads are still running, and your flights are safe."
            action={{
              label: 'Try again',
              icon: 'refresh',
              onPress: () => this.setState({hasError: false}),
            }}
          />
        </Card>
      </ScreenLayout>
    );
  }
}
