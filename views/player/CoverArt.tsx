import {useCallback} from 'react';
import {View} from 'react-native';
import {PictureViewer} from '../../components/zoom/PictureViewer';
import {useZoom} from '../../components/zoom/useZoom';
import {useOpened, type Keep} from '../../helpers/useOpened';
import {useTranslate} from '../../helpers/useTranslate';
import {withOpenFile} from '../../media/core/Core';
import {decodeImage} from '../../media/image/decodeImage';
import {readAttachment} from '../../media/inspect/readAttachment';
import type {JobOptions} from '../../media/job';
import type {Attachment} from '../../media/model/mediaInfo';
import type {PictureReader} from '../../media/picture/PictureReader';
import {useServices} from '../../services/context';
import {messages} from './messages';

/** Nothing for a file with no cover, or with one that can't be decoded. */
export const useCover = (uri: string, attachments: Attachment[]) => {
  const {core} = useServices();
  const cover = attachments.find(({isCover}) => isCover);
  return useOpened(
    useCallback(
      async (keep: Keep, options: JobOptions) => {
        if (!cover) {
          return undefined;
        }
        const bytes = await withOpenFile(core.open(uri), file =>
          readAttachment(file, cover, options),
        );
        return decodeImage(keep(await core.openBytes(bytes)), options);
      },
      [core, uri, cover],
    ),
  ).value;
};

export const CoverArt = ({
  cover,
  side,
}: {
  cover: PictureReader;
  side: number;
}) => {
  const t = useTranslate();
  const zoom = useZoom(cover.shape);
  return (
    <View style={{width: side, height: side}}>
      <PictureViewer
        zoom={zoom}
        label={t(messages.cover())}
        draw={cover.draw}
      />
    </View>
  );
};
