import type {OpenFile} from '../core/Core';
import {CoreFailure} from '../core/CoreFailure';
import type {JobOptions} from '../job';
import type {MediaItem} from '../model/item';
import type {MediaInfo} from '../model/mediaInfo';
import type {Report} from '../model/report';

export const reportOfInfo = (
  item: Report['item'],
  info: MediaInfo,
): Report => ({
  item: {
    ...item,
    kind: info.streams.some(({type}) => type === 'video') ? 'video' : 'audio',
  },
  info,
});

/** Reads a file of any kind. Rejects with a `Failure` that names the cause. */
export const readReport = (
  _file: OpenFile,
  _item: Pick<MediaItem, 'id' | 'displayName'>,
  _options?: JobOptions,
): Promise<Report> =>
  Promise.reject(new CoreFailure('unsupported', 'this kind of file'));
