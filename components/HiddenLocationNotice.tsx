import {useTranslate} from '../helpers/useTranslate';
import type {MediaItem} from '../media/model/item';
import {messages} from './messages';
import {Notice} from './Notice';

/** Without it, a file whose location the system blanked would look clean. */
export const HiddenLocationNotice = ({item}: {item: MediaItem}) => {
  const t = useTranslate();
  return item.mayHideLocation ? (
    <Notice tone="caution" text={t(messages.hiddenLocation())} />
  ) : null;
};
