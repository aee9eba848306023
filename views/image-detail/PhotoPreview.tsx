import {PictureViewer} from '../../components/zoom/PictureViewer';
import {useZoom} from '../../components/zoom/useZoom';
import type {ImageTraits} from '../../media/model/image';
import type {PictureReader} from '../../media/picture/PictureReader';
import {PhotoLabels} from './PhotoLabels';

interface Props {
  reader: PictureReader;
  image: ImageTraits;
  label: string;
  onTap?(): void;
}

export const PhotoPreview = ({reader, image, ...viewer}: Props) => {
  const zoom = useZoom(reader.shape);
  return (
    <>
      <PictureViewer {...viewer} zoom={zoom} draw={reader.draw} />
      <PhotoLabels image={image} reader={reader} />
    </>
  );
};
