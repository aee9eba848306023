import {Component, type PropsWithChildren} from 'react';
import {useTranslate} from '../helpers/useTranslate';
import {reasonOf} from '../media/failure';
import type {Words} from '../media/phrase';
import {messages} from './messages';
import {Screen} from './Screen';
import {FailurePage} from './StatePage';

const Crashed = ({reason, onRetry}: {reason: Words; onRetry(): void}) => {
  const t = useTranslate();
  return (
    <Screen title={t(messages.appName())}>
      <FailurePage
        title={t(messages.crashed())}
        text={t(reason)}
        onRetry={onRetry}
      />
    </Screen>
  );
};

/** Keeps a fault in one screen from closing the whole app. */
export class CrashBoundary extends Component<
  PropsWithChildren,
  {reason?: Words}
> {
  override state: {reason?: Words} = {};

  static getDerivedStateFromError = (error: unknown) => ({
    reason: reasonOf(error),
  });

  override render() {
    const {reason} = this.state;
    return reason === undefined ? (
      this.props.children
    ) : (
      <Crashed
        reason={reason}
        onRetry={() => this.setState({reason: undefined})}
      />
    );
  }
}
