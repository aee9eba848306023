import {boxesIn} from '../bytes/boxes';
import type {OpenFile} from '../core/Core';

const MAX_SEARCHED_BYTES = 256 * 1024 * 1024;
const MAX_FALSE_FINDS = 16;

/** Where an MP4 or QuickTime file starts, if one does from `start` on. */
export const findVideoAfter = async (file: OpenFile, start: number) => {
  for (
    let from = start + 4, tries = 0;
    from < file.sizeBytes && tries < MAX_FALSE_FINDS;
    tries++
  ) {
    const {result} = await file.run('findText', {
      offset: from,
      length: MAX_SEARCHED_BYTES,
      text: 'ftyp',
    });
    if (result.offset === undefined) {
      break;
    }
    const [box] = boxesIn(await file.read(result.offset - 4, 256));
    if (box?.end % 4 === 0 && box.end < 256) {
      return result.offset - 4;
    }
    from = result.offset + 4;
  }
  return undefined;
};

export const hasVideoAfter = async (file: OpenFile, start: number) =>
  (await findVideoAfter(file, start)) !== undefined;
