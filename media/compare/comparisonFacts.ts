import type {ColorDescription} from '../color/ColorDescription';
import {ycbcrMatrix} from '../color/ycbcr';
import {sizeText} from '../fields/imageFields';
import {PLAIN} from '../fields/notation';
import {fieldByKey, valueText} from '../fields/table';
import type {Rectangle} from '../model/picture';
import type {ComparisonFacts, SideFacts} from './Comparison';
import {messages} from './messages';

/** 854×480 is meant as 16:9, so shapes this close count as the same. */
const SAME_SHAPE = 0.005;

/** Four names for one curve. */
const BT709_CURVE = ['bt709', 'smpte170m', 'bt2020-10', 'bt2020-12'];

const placeOf = (a: SideFacts, b: SideFacts): Rectangle => {
  const ratio = b.displayAspect / a.displayAspect;
  const wider = Math.abs(ratio - 1) < SAME_SHAPE ? 1 : ratio;
  const shrunk = (side: number, by: number) =>
    Math.max(Math.round(side * Math.min(by, 1)), 1);
  const width = shrunk(a.size.width, wider);
  const height = shrunk(a.size.height, 1 / wider);
  const x = (a.size.width - width) >> 1;
  return {x, y: (a.size.height - height) >> 1, width, height};
};

const namesOf = (key: string, ...values: string[]) => {
  const field = fieldByKey(key);
  const [a, b] = values.map(value =>
    field ? valueText(field, value, PLAIN) : value,
  );
  return {a, b};
};

const cautionsOf = (
  a: ColorDescription,
  b: ColorDescription,
  isVideo: boolean,
) => {
  const differIn = (aspectOf: (color: ColorDescription) => unknown) =>
    aspectOf(a) !== aspectOf(b);
  return [
    a.unreadable ?? b.unreadable,
    differIn(({transfer}) => BT709_CURVE.includes(transfer) || transfer) &&
      messages.transfer(namesOf('transfer', a.transfer, b.transfer)),
    differIn(({range}) => range) && messages.range(),
    isVideo &&
      differIn(({matrix}) => String(ycbcrMatrix(matrix))) &&
      messages.matrix(namesOf('colorSpace', a.matrix, b.matrix)),
    differIn(({profile, primaries}) =>
      String(profile?.toXyzD50 ?? primaries),
    ) && messages.primaries(),
  ].flatMap(caution => caution || []);
};

export const comparisonFacts = (
  a: SideFacts,
  b: SideFacts,
): ComparisonFacts => {
  const sizes = {a: sizeText(a.size), b: sizeText(b.size)};
  const place = placeOf(a, b);
  const isScaled = sizes.a !== sizes.b || sizeText(place) !== sizes.b;
  return {
    a,
    b,
    place,
    scalingNotice: isScaled ? messages.scaled(sizes) : undefined,
    cautions: cautionsOf(a.color, b.color, Boolean(a.timeline)),
  };
};
