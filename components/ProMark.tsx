import {useTranslate} from '../helpers/useTranslate';
import {IconLabel} from './IconLabel';
import {messages} from './messages';

/** Stands where a locked value would be. */
export const ProMark = () => {
  const t = useTranslate();
  return <IconLabel icon="lock" color="accent" text={t(messages.pro())} />;
};
