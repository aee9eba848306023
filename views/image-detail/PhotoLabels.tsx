import {PictureLabel, PictureLabels} from '../../components/PictureLabel';
import {useTranslate} from '../../helpers/useTranslate';
import {isHdr} from '../../media/color/transfer';
import type {ImageTraits} from '../../media/model/image';
import type {Phrase} from '../../media/phrase';
import type {PictureReader} from '../../media/picture/PictureReader';
import {messages} from './messages';

interface Props {
  image: ImageTraits;
  reader: PictureReader;
}

/** Says where the picture on screen is not all that the file holds. */
export const PhotoLabels = ({image, reader: {color}}: Props) => {
  const t = useTranslate();
  const {colorModel, frameCount = 1, pageCount = 1} = image;
  const labels: (Phrase | false | undefined)[] = [
    color.unreadable,
    isHdr(color.transfer) && messages.toneMapped(),
    colorModel === 'cmyk' && messages.inks(),
    colorModel === 'raw' && messages.rawPreview(),
    frameCount > 1 && messages.firstFrame({count: frameCount}),
    pageCount > 1 && messages.firstPage({count: pageCount}),
  ];
  return (
    <PictureLabels>
      {labels.map(
        label => label && <PictureLabel key={label.id} text={t(label)} />,
      )}
    </PictureLabels>
  );
};
