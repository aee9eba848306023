import type {MediaItem} from '../../media/model/item';
import type {Report} from '../../media/model/report';

/** What the detail screen of each kind is given once its file has been read. */
export interface DetailProps {
  item: MediaItem;
  report: Report;
  /** Where the core can open the file now. */
  uri: string;
}
