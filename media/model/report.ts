import type {Words} from '../phrase';
import type {DocumentParts} from './documents';
import type {ImageMeta} from './image';
import type {MediaKind} from './item';
import type {Measured} from './measured';
import type {MediaInfo} from './mediaInfo';

/** All that is known of one file. Its JSON is the exported report. */
export interface Report extends DocumentParts {
  item: {
    displayName: string;
    kind?: MediaKind;
    sizeBytes?: number;
    path?: string;
  };
  error?: Words;
  cause?: Words;
  info?: MediaInfo;
  image?: ImageMeta;
  measured?: Measured;
}
