import {colorOfStream, type ColorTags} from '../color/ColorDescription';
import {friendlyColorName, PRIMARIES} from '../hdr/colorCodes';
import {chromaticitiesText, colorTexts} from '../hdr/colorText';
import type {ColorStatement, Stream} from '../model/mediaInfo';
import type {FieldValue, Notation} from './Field';
import {COUNT, namedBy, streamFields} from './mediaField';
import {messages} from './messages';
import {hdrFormatName} from './names';
import {PLAIN} from './notation';

/** Says where a value is stated, and what the other place says if it differs. */
const sourceNote =
  (key: keyof ColorStatement) =>
  ({colorSources}: Stream, notation: Notation) => {
    if (!colorSources) {
      return undefined;
    }
    const container = colorTexts(colorSources.container, notation)[key];
    const bitstream = colorTexts(colorSources.bitstream, notation)[key];
    if (!container || !bitstream) {
      return container ? messages.inContainer() : messages.inBitstream();
    }
    return String(container) === String(bitstream)
      ? messages.inBoth()
      : messages.containerDiffers({value: container});
  };

export const colorEntry = (
  key: keyof ColorStatement,
  tag: keyof ColorTags,
) => ({
  format: (value: FieldValue, notation: Notation) =>
    colorTexts({[key]: value}, notation)[key] ?? '',
  note: sourceNote(key),
  assumed: (stream: Stream) => {
    const color = colorOfStream(stream);
    return color.assumed?.includes(tag) ? color[tag] : undefined;
  },
});

export const hdrFields = streamFields('hdr', {
  hdrFormat: {
    ...namedBy(hdrFormatName),
    note: ({hdrFormats: [richest, ...others] = [], transfer}) =>
      others.length > 0
        ? messages.alsoPlaysAs({formats: others.map(hdrFormatName).join(', ')})
        : richest || transfer
          ? undefined
          : messages.untagged(),
  },
  dolbyVisionProfile: {
    read: ({dolbyVision}) =>
      dolbyVision &&
      (dolbyVision.profile >= 8
        ? `${dolbyVision.profile}.${dolbyVision.compatibilityId}`
        : String(dolbyVision.profile)),
    note: ({dolbyVision}) =>
      dolbyVision?.hasEnhancementLayer
        ? messages.enhancementLayer()
        : undefined,
  },
  dolbyVisionLevel: {...COUNT, read: ({dolbyVision}) => dolbyVision?.level},
  transfer: colorEntry('transfer', 'transfer'),
  primaries: colorEntry('primaries', 'primaries'),
  masteringPrimaries: {
    ...namedBy(name => friendlyColorName(PRIMARIES, name)),
    read: ({masteringDisplay: {primaries, chromaticities} = {}}) =>
      primaries ??
      (chromaticities && chromaticitiesText(chromaticities, PLAIN)),
  },
  masteringMaxLuminance: {
    unit: 'nits',
    read: ({masteringDisplay}) => masteringDisplay?.maxLuminance,
    note: sourceNote('masteringDisplay'),
  },
  masteringMinLuminance: {
    unit: 'nits',
    read: ({masteringDisplay}) => masteringDisplay?.minLuminance,
  },
  maxCLL: {unit: 'nits', note: sourceNote('maxCLL')},
  maxFALL: {unit: 'nits', note: sourceNote('maxFALL')},
});
