import {isHdr, PQ} from '../color/transfer';
import {PLAIN} from '../fields/notation';
import type {ColorStatement, VideoDetails} from '../model/mediaInfo';
import {colorTexts} from './colorText';
import {messages} from './messages';

/** No display is this dim, so such a peak was written in the wrong unit. */
const LOWEST_PEAK_NITS = 5;
/** Three standards name one curve. */
const BT709_CURVE = /^BT\.(601|709|2020)/;
/** The transfer that each kind of Dolby Vision base layer must have. */
const BASE_LAYERS: Record<number, string | undefined> = {
  1: 'PQ',
  4: 'HLG',
  6: 'PQ',
};

const disagreementsOf = ({colorSources}: VideoDetails) => {
  const inContainer = colorTexts(colorSources?.container ?? {}, PLAIN);
  const inBitstream = colorTexts(colorSources?.bitstream ?? {}, PLAIN);
  return (Object.keys(inContainer) as (keyof ColorStatement)[]).flatMap(key => {
    const [container, bitstream] = [inContainer[key], inBitstream[key]];
    const isSameCurve =
      key === 'transfer' &&
      [container, bitstream].every(name => BT709_CURVE.test(String(name)));
    return container &&
      bitstream &&
      !isSameCurve &&
      String(container) !== String(bitstream)
      ? messages.disagree({subject: messages[key](), container, bitstream})
      : [];
  });
};

/** What is contradictory or missing in a stream's colour metadata, in words. */
export const hdrWarningsOf = (video: VideoDetails, bitDepth = Infinity) => {
  const {maxCLL, maxFALL, masteringDisplay, dolbyVision, hdrFormats} = video;
  const {transfer = '', primaries} = colorTexts(video, PLAIN);
  const hasHdrTransfer = isHdr(video.transfer ?? '');
  const isHdr10 = hdrFormats?.includes('HDR10');
  const peak = masteringDisplay?.maxLuminance;
  const baseLayer = BASE_LAYERS[dolbyVision?.compatibilityId ?? 0];
  const findings = [
    hasHdrTransfer &&
      bitDepth < 10 &&
      messages.tooFewBits({transfer, bitDepth}),
    hasHdrTransfer &&
      video.primaries !== 'bt2020' &&
      (primaries
        ? messages.otherPrimaries({transfer, primaries})
        : messages.noPrimaries({transfer})),
    video.primaries === 'bt2020' &&
      /^(bt709|bt470bg|smpte170m)$/.test(video.colorSpace ?? '') &&
      messages.otherMatrix(),
    !hdrFormats && (masteringDisplay || maxCLL) && messages.notHdr(),
    isHdr10 && !masteringDisplay && messages.noMastering(),
    isHdr10 && !maxCLL && messages.noLightLevels(),
    maxCLL && maxFALL && maxFALL > maxCLL && messages.averageAbovePeak(),
    peak && peak < LOWEST_PEAK_NITS && messages.dimDisplay(),
    video.transfer === PQ &&
      maxCLL &&
      peak &&
      peak >= LOWEST_PEAK_NITS &&
      maxCLL > 1.01 * peak &&
      messages.brighterThanDisplay({maxCLL, peak}),
    video.hdrFormat === 'DolbyVision' &&
      !dolbyVision &&
      messages.noDolbyRecord(),
    dolbyVision?.compatibilityId === 0 &&
      messages.noBaseLayer({profile: dolbyVision.profile}),
    baseLayer &&
      transfer &&
      baseLayer !== transfer &&
      messages.wrongBaseLayer({baseLayer, transfer}),
  ];
  return [
    ...disagreementsOf(video),
    ...findings.filter(finding => typeof finding === 'object'),
  ];
};
