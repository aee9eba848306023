import {friendlyColorName, PRIMARIES, TRANSFERS} from '../hdr/colorCodes';
import {turnedSize, turnOf} from '../image/orientation';
import {cameraOf, exposureOf, takenAtOf} from '../image/tags/summary';
import type {ImageMeta} from '../model/image';
import type {Size} from '../model/picture';
import type {Phrase, PhraseMaker, Words} from '../phrase';
import type {Field, FieldValue, Notation} from './Field';
import {colorModels, messages, orientations} from './imageMessages';
import {COUNT, FLAG, namedBy} from './mediaField';
import {labels} from './messages';

interface Entry extends Partial<
  Pick<Field, 'type' | 'unit' | 'format' | 'isListed' | 'assumed'>
> {
  label: Phrase;
  read(image: ImageMeta): FieldValue | undefined;
  note?(image: ImageMeta, notation: Notation): Words | undefined;
}

const fieldsOf = (pro: boolean, entries: Record<string, Entry>) =>
  Object.entries(entries).map(([name, {read, note, ...rest}]): Field => ({
    key: `image${name}`,
    group: 'image',
    type: rest.unit ? 'number' : 'text',
    pro,
    ...rest,
    read: ({report}) => report.image && read(report.image),
    note: ({report}, notation) =>
      report.image && note?.(report.image, notation),
  }));

export const sizeText = ({width, height}: Size) => `${width} × ${height}`;

const dimensionsNote = (image: ImageMeta, notation: Notation) => {
  const turn = turnOf(image.orientation);
  const megapixels = (image.width * image.height) / 1e6;
  if (turn.transposes) {
    return messages.shownAs({size: sizeText(turnedSize(image, turn))});
  }
  return megapixels > 1.05
    ? messages.megapixels({count: notation.number(megapixels, 0, 1)})
    : undefined;
};

const oneOf = (names: Record<string, PhraseMaker>) =>
  namedBy(value => names[value]?.() ?? value);

const SIDE = {unit: 'pixels', isListed: false} as const;

const FREE = fieldsOf(false, {
  Format: {label: messages.format(), read: image => image.format},
  Dimensions: {
    label: messages.dimensions(),
    read: sizeText,
    note: dimensionsNote,
  },
  Width: {...SIDE, label: labels.width(), read: image => image.width},
  Height: {...SIDE, label: labels.height(), read: image => image.height},
  Profile: {
    label: messages.profile(),
    read: image => image.profile,
    note: image =>
      image.profileSource === 'exif' ? messages.fromExif() : undefined,
    assumed: ({report}) =>
      /rgb|gray|indexed/.test(report.image?.colorModel ?? '')
        ? 'sRGB'
        : undefined,
  },
  FrameCount: {
    ...COUNT,
    label: labels.frameCount(),
    read: image => image.frameCount,
  },
  PageCount: {
    ...COUNT,
    label: messages.pageCount(),
    read: image => image.pageCount,
  },
  HasLocation: {
    ...FLAG,
    label: messages.hasLocation(),
    // An embedded video, or metadata that could not be read, may hold one.
    read: image =>
      image.hasLocation ||
      (image.warnings || image.hasEmbeddedVideo ? undefined : false),
  },
  HasGainMap: {
    ...FLAG,
    label: messages.hasGainMap(),
    read: image => image.hasGainMap || undefined,
  },
  HasEmbeddedVideo: {
    ...FLAG,
    label: messages.hasEmbeddedVideo(),
    read: image => image.hasEmbeddedVideo || undefined,
  },
  HasContentCredentials: {
    ...FLAG,
    label: messages.hasContentCredentials(),
    read: image => image.hasContentCredentials || undefined,
    note: () => messages.notVerified(),
  },
});

const PRO = fieldsOf(true, {
  Camera: {label: messages.camera(), read: ({exif}) => cameraOf(exif)},
  Lens: {label: messages.lens(), read: ({exif}) => exif.LensModel?.toString()},
  Exposure: {label: messages.exposure(), read: ({exif}) => exposureOf(exif)},
  TakenAt: {label: messages.takenAt(), read: ({exif}) => takenAtOf(exif)},
  Location: {
    label: labels.location(),
    read: ({gps}) => gps && `${gps.lat}, ${gps.lon}`,
  },
  Orientation: {
    ...COUNT,
    ...oneOf(orientations),
    label: messages.orientation(),
    read: image => image.orientation,
  },
  ColorModel: {
    ...oneOf(colorModels),
    label: messages.colorModel(),
    read: image => image.colorModel,
  },
  BitDepth: {
    unit: 'bits',
    label: labels.bitDepth(),
    read: image => image.bitDepth,
  },
  HasAlpha: {...FLAG, label: labels.hasAlpha(), read: image => image.hasAlpha},
  Chroma: {
    label: labels.chromaSubsampling(),
    read: image => image.chromaSubsampling,
  },
  Compression: {
    label: messages.compression(),
    read: image => image.compression,
  },
  Transfer: {
    ...namedBy(name => friendlyColorName(TRANSFERS, name)),
    label: labels.transfer(),
    read: image => image.transfer,
  },
  Primaries: {
    ...namedBy(name => friendlyColorName(PRIMARIES, name)),
    label: labels.primaries(),
    read: image => image.primaries,
  },
});

export const imageFields = [...FREE, ...PRO];
