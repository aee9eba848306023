import type {ReactNode} from 'react';
import {Page} from '../../components/Page';
import {LoadingView, StateView} from '../../components/StateView';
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
      <Page>
        <StateView
          icon="file-image"
          title={t(messages.noPreview())}
          text={t(failure)}
        />
      </Page>
    );
  }
  return reader ? (
    children(reader)
  ) : (
    <LoadingView label={t(messages.opening())} />
  );
};
