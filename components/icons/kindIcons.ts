import type {MediaKind} from '../../media/model/item';
import type {IconName} from './Icon';

const KIND_ICONS: Record<MediaKind, IconName> = {
  video: 'video-camera',
  audio: 'sound',
  image: 'picture',
  subtitle: 'message',
  archive: 'file-zip',
  text: 'file-text',
  pdf: 'file-pdf',
  svg: 'gateway',
};

export const iconOfKind = (kind: MediaKind | undefined) =>
  kind ? KIND_ICONS[kind] : 'file-unknown';
