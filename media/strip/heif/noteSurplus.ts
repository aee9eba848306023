import {lengthOf} from '../../bytes/bytes';
import {targetsOf, type HeifFile, type Item} from '../../image/heif/items';
import {isGainMap, isXmp} from '../../image/heif/properties';
import {cargoOf} from '../../image/heif/readHeif';
import type {Cleaning} from '../Cleaner';
import type {SurplusKind} from '../Findings';
import {noteTrailer} from '../trailer';

const surplusKindOf = (item: Item): SurplusKind | undefined => {
  if (item.type === 'Exif' || isXmp(item)) {
    return isXmp(item) ? 'xmp' : 'exif';
  }
  if (isGainMap(item) || targetsOf(item, 'thmb').length > 0) {
    return isGainMap(item) ? 'gainMap' : 'thumbnail';
  }
  return item.properties.some(({type}) => type === 'ispe')
    ? 'extraPicture'
    : undefined;
};

export const noteSurplus = async (
  cleaning: Cleaning,
  {items, topBoxes}: HeifFile,
  isKept: (item: Item) => boolean,
  sequenceBytes: number,
) => {
  const {file, findings} = cleaning;
  const dropped = items.filter(item => !isKept(item));
  // A tile counts with the picture that it is part of.
  const wholes = new Map(
    dropped.flatMap(item =>
      targetsOf(item, 'dimg').map(tile => [tile, item] as const),
    ),
  );
  for (const item of dropped) {
    findings.drop(
      surplusKindOf(wholes.get(item) ?? item),
      lengthOf(item.extents),
      item.contentType ?? item.type,
    );
  }

  let unused = -sequenceBytes - lengthOf(items.flatMap(({extents}) => extents));
  let end = 0;
  for (const box of topBoxes) {
    if (
      (box.type === 'ftyp' && end > 0) ||
      (box.type !== 'mdat' && box.end > file.sizeBytes)
    ) {
      break;
    }
    end = Math.min(box.end, file.sizeBytes);
    if (box.type === 'mdat') {
      unused += end - box.body;
    } else if (!/ftyp|meta|moov/.test(box.type)) {
      findings.drop(await cargoOf(file, box), end - box.body, box.type);
    }
  }
  findings.drop('unused', unused);
  await noteTrailer(cleaning, end);
};
