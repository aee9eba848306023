import type {ComponentProps} from 'react';
import {useTranslate} from '../helpers/useTranslate';
import {Button} from './Button';
import {messages} from './messages';
import {Page} from './Page';
import {StateView} from './StateView';

/** A `StateView` that stands alone, and so must scroll where room is short. */
export const StatePage = (state: ComponentProps<typeof StateView>) => (
  <Page>
    <StateView {...state} />
  </Page>
);

interface FailureProps {
  title: string;
  text: string;
  onRetry?(): void;
}

export const FailurePage = ({onRetry, ...words}: FailureProps) => {
  const t = useTranslate();
  return (
    <StatePage icon="file-exclamation" color="fail" {...words}>
      {onRetry && (
        <Button icon="reload" label={t(messages.retry())} onPress={onRetry} />
      )}
    </StatePage>
  );
};
