import type {Notation} from '../fields/Field';
import {amountText} from '../fields/units';
import type {ColorStatement, MasteringDisplay} from '../model/mediaInfo';
import type {Words} from '../phrase';
import {friendlyColorName, MATRICES, PRIMARIES, TRANSFERS} from './colorCodes';
import {messages} from './messages';

export const chromaticitiesText = (points: number[], notation: Notation) =>
  ['R', 'G', 'B', 'W']
    .map((name, i) => {
      const xy = points.slice(2 * i, 2 * i + 2);
      return [name, ...xy.map(value => notation.number(value, 3, 4))].join(' ');
    })
    .join(' · ');

const displayText = (display: MasteringDisplay, notation: Notation) => {
  const {primaries, chromaticities, minLuminance = 0, maxLuminance} = display;
  return [
    primaries
      ? friendlyColorName(PRIMARIES, primaries)
      : chromaticities && chromaticitiesText(chromaticities, notation),
    maxLuminance &&
      `${notation.number(minLuminance, 0, 4)}–${amountText(maxLuminance, 'nits', notation)}`,
  ]
    .filter(Boolean)
    .join(', ');
};

/** A statement as people read it. Two that read alike mean the same. */
export const colorTexts = (
  statement: ColorStatement,
  notation: Notation,
): Record<keyof ColorStatement, Words | undefined> => {
  const {colorRange, colorSpace, transfer, primaries, masteringDisplay} =
    statement;
  const nits = (level?: number) =>
    level ? amountText(level, 'nits', notation) : undefined;
  return {
    transfer: transfer && friendlyColorName(TRANSFERS, transfer),
    primaries: primaries && friendlyColorName(PRIMARIES, primaries),
    colorSpace: colorSpace && friendlyColorName(MATRICES, colorSpace),
    colorRange:
      colorRange &&
      (colorRange === 'full' || colorRange === 'limited'
        ? messages[colorRange]()
        : colorRange),
    masteringDisplay:
      masteringDisplay && displayText(masteringDisplay, notation),
    maxCLL: nits(statement.maxCLL),
    maxFALL: nits(statement.maxFALL),
  };
};
