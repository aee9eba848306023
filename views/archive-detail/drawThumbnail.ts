import {decodePage} from '../../media/archive/decodePage';
import type {Core} from '../../media/core/Core';
import {stopIfCancelled, type JobOptions} from '../../media/job';
import type {ArchiveEntry} from '../../media/model/documents';
import type {Size} from '../../media/model/picture';

/** Two pages at a time bound the memory, and let scrolled-past ones drop out. */
const lanes: Promise<unknown>[] = [Promise.resolve(), Promise.resolve()];

/** A page, scaled to fit `room`, which is in device pixels. */
export const drawThumbnail = (
  core: Core,
  archiveUri: string,
  entry: ArchiveEntry,
  room: Size,
  options: JobOptions,
) => {
  const draw = async () => {
    stopIfCancelled(options);
    const page = await decodePage(core, archiveUri, entry, options);
    const {width, height} = page.shape;
    const scale = Math.min(room.width / width, room.height / height);
    const size = {
      width: Math.ceil(width * scale),
      height: Math.ceil(height * scale),
    };
    return page.draw({...options, size}).finally(() => page.file.close());
  };
  const drawing = lanes.shift()!.then(draw);
  lanes.push(drawing.then(Boolean, Boolean));
  return drawing;
};
