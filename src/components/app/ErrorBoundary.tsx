import { Component, type ReactNode } from 'react';
import { Message } from '@/components/shared/Message';
import { Page } from '@/components/shared/Page';

interface Props {
  onRecover(): void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  recover = () => {
    this.props.onRecover();
    this.setState({ crashed: false });
  };

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Page title="Mental Math">
        <Message
          title="Something went wrong"
          message="Your saved progress is safe."
          action={{ label: 'Back to Home', onPress: this.recover }}
        />
      </Page>
    );
  }
}
