import type {ReactNode} from 'react';
import {messages as common} from '../../components/messages';
import {StatePage} from '../../components/StatePage';
import {LoadingView} from '../../components/StateView';
import {useTranslate} from '../../helpers/useTranslate';
import type {PictureReader} from '../../media/picture/PictureReader';
import {messages} from './messages';
import type {Photo} from './usePhoto';

interface Props {
  photo: Photo;
  children(reader: PictureReader): ReactNode;
}

export const WhenDecoded = ({photo: {reader, failure}, children}: Props) => {
  const t = useTranslate();
  if (failure !== undefined) {
    return (
      <StatePage
        icon="file-image"
        title={t(common.noPreview())}
        text={t(failure)}
      />
    );
  }
  return reader ? (
    children(reader)
  ) : (
    <LoadingView label={t(messages.opening())} />
  );
};
