import {StateView} from './StateView';
import {useTranslate} from '../helpers/useTranslate';
import {messages} from './messages';

export const NoMatch = () => {
  const t = useTranslate();
  return (
    <StateView
      icon="search"
      title={t(messages.noMatchTitle())}
      text={t(messages.noMatchText())}
    />
  );
};
