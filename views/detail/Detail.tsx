import {ItemScreen, type ItemProps} from '../../components/ItemScreen';
import type {ScreenParams} from '../../services/Navigator';
import {ArchiveDetail} from '../archive-detail/ArchiveDetail';
import {ImageDetail} from '../image-detail/ImageDetail';
import {MediaDetail} from '../media-detail/MediaDetail';
import {PdfDetail} from '../pdf-detail/PdfDetail';
import {SubtitleDetail} from '../subtitle-detail/SubtitleDetail';
import {SvgDetail} from '../svg-detail/SvgDetail';
import {TextDetail} from '../text-detail/TextDetail';

const detailOfKind = (props: ItemProps) => {
  // A container that holds only subtitle tracks still has streams to show.
  switch (props.report.info ? 'video' : props.report.item.kind) {
    case 'image':
      return <ImageDetail {...props} />;
    case 'subtitle':
      return <SubtitleDetail {...props} />;
    case 'archive':
      return <ArchiveDetail {...props} />;
    case 'text':
      return <TextDetail {...props} />;
    case 'pdf':
      return <PdfDetail {...props} />;
    case 'svg':
      return <SvgDetail {...props} />;
    default:
      return <MediaDetail {...props} />;
  }
};

export const Detail = ({itemId}: ScreenParams['Detail']) => (
  <ItemScreen itemId={itemId}>{detailOfKind}</ItemScreen>
);
