import type {BitstreamFacts} from '../bitstream/BitstreamFacts';
import {HLG, PQ} from '../color/transfer';
import type {
  ColorCodes,
  LightFacts,
  StreamFacts,
} from '../core/probeOperations';
import {known, rounded, unlessEmpty} from '../inspect/known';
import type {
  ColorStatement,
  HdrFormat,
  MasteringDisplay,
  VideoDetails,
} from '../model/mediaInfo';
import {MATRICES, PRIMARIES, TRANSFERS} from './colorCodes';
import {hdrWarningsOf} from './hdrWarnings';

const D65 = [0.3127, 0.329];
const P3 = [0.68, 0.32, 0.265, 0.69, 0.15, 0.06];
const DISPLAYS = Object.entries({
  bt709: [0.64, 0.33, 0.3, 0.6, 0.15, 0.06, ...D65],
  bt2020: [0.708, 0.292, 0.17, 0.797, 0.131, 0.046, ...D65],
  smpte431: [...P3, 0.314, 0.351],
  smpte432: [...P3, ...D65],
});
const [SDR_BT2020, HLG_CODE] = [14, 18];

type ColorFacts = LightFacts &
  Pick<StreamFacts, 'container' | 'dolbyVision'> & {bitstream: BitstreamFacts};

const displayOf = ({mastering = {}}: LightFacts) => {
  const {chromaticities: points, minLuminance, maxLuminance} = mastering;
  const hasPoints = points?.every(Number.isFinite) && points.some(Boolean);
  const display: MasteringDisplay = {
    ...(points &&
      hasPoints && {
        primaries: DISPLAYS.find(([, standard]) =>
          standard.every((value, i) => Math.abs(value - points[i]) < 0.001),
        )?.[0],
        chromaticities: points.map(value => Number(value.toFixed(4))),
      }),
    ...(maxLuminance && {
      minLuminance: rounded(minLuminance, 4),
      maxLuminance: rounded(maxLuminance, 4),
    }),
  };
  return hasPoints || maxLuminance ? known(display) : undefined;
};

const statementOf = (facts: ColorCodes & LightFacts, canBeRgb: boolean) =>
  known<ColorStatement>({
    colorRange: ([undefined, 'limited', 'full'] as const)[facts.range ?? 0],
    // Some encoders write 0 for "not stated", though it means RGB.
    colorSpace:
      facts.matrix || canBeRgb ? MATRICES[facts.matrix ?? -1]?.[0] : undefined,
    transfer: TRANSFERS[facts.transfer ?? -1]?.[0],
    primaries: PRIMARIES[facts.primaries ?? -1]?.[0],
    masteringDisplay: displayOf(facts),
    // CTA-861.3 writes 0 for a level that is unknown.
    maxCLL: facts.maxCLL || undefined,
    maxFALL: facts.maxFALL || undefined,
  });

/** Mastering metadata alone makes nothing HDR: the transfer function does. */
const formatsOf = ({dolbyVision, bitstream}: ColorFacts, transfer?: string) => {
  const isPresent: [HdrFormat, unknown][] = [
    ['DolbyVision', dolbyVision ?? bitstream.hasDolbyVisionRpu],
    ['HDR10Plus', transfer === PQ && bitstream.hasHdr10Plus],
    ['HDR10', transfer === PQ && dolbyVision?.compatibilityId !== 0],
    ['HLG', transfer === HLG],
  ];
  return isPresent.filter(([, holds]) => holds).map(([format]) => format);
};

/** Joins what the container and the bitstream say, and keeps both words. */
export const describeColor = (
  facts: ColorFacts,
  bitDepth: number | undefined,
): VideoDetails => {
  const {pixels, transfer, preferredTransfer} = facts.bitstream;
  const canBeRgb = pixels?.isRgb ?? true;
  const isCompatibleHlg =
    transfer === SDR_BT2020 && facts.container.transfer === HLG_CODE;
  const container = statementOf({...facts, ...facts.container}, canBeRgb);
  const bitstream = statementOf(
    {
      ...facts.bitstream,
      transfer: isCompatibleHlg ? HLG_CODE : (preferredTransfer ?? transfer),
    },
    canBeRgb,
  );
  const color = {...container, ...bitstream};
  const formats = formatsOf(facts, color.transfer);
  const details: VideoDetails = {
    ...color,
    hdrFormat: formats[0] ?? 'none',
    hdrFormats: unlessEmpty(formats),
    dolbyVision: facts.dolbyVision,
    colorSources:
      Object.keys(color).length > 0 ? {container, bitstream} : undefined,
  };
  return {
    ...details,
    hdrWarnings: unlessEmpty(hdrWarningsOf(details, bitDepth)),
  };
};
