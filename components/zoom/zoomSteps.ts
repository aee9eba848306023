import {useKeys} from '../../helpers/useKeys';
import type {Translate} from '../../helpers/useTranslate';
import type {Notation} from '../../media/fields/Field';
import {amountText} from '../../media/fields/units';
import type {ChoiceProps} from '../forms/Option';
import {fitScaleOf} from './geometry';
import {messages} from './messages';
import {DIRECTIONS} from './PanArrows';
import type {Zoom} from './useZoom';

export const scaleText = (scale: number, notation: Notation) =>
  amountText(Math.round(scale * 100), 'percent', notation);

export const scaleChoice = (
  zoom: Zoom,
  t: Translate,
): ChoiceProps<number | 'fit'> => ({
  label: t(messages.zoom()),
  options: [
    {value: 'fit', label: t(messages.fit())},
    {value: 1, label: t(messages.actualSize())},
  ],
  value: zoom.view.scale ?? 'fit',
  onChange: scale => (scale === 'fit' ? zoom.fit() : zoom.scaleTo(scale)),
});

/** Goes by powers of two, and stops at Fit on the way past it. */
export const stepZoom = (zoom: Zoom, direction: 1 | -1) => {
  const fit = zoom.geometry ? fitScaleOf(zoom.geometry) : 1;
  const round = direction > 0 ? Math.floor : Math.ceil;
  const next = 2 ** (round(Math.log2(zoom.scale)) + direction);
  if ((zoom.scale - fit) * (next - fit) < 0) {
    zoom.fit();
  } else {
    zoom.scaleTo(next);
  }
};

/** Plus and minus zoom, 0 fits, 1 is 1:1, and W, A, S and D pan. */
export const useZoomKeys = (zoom: Zoom) =>
  useKeys({
    '+': () => stepZoom(zoom, 1),
    '=': () => stepZoom(zoom, 1),
    '-': () => stepZoom(zoom, -1),
    0: zoom.fit,
    1: () => zoom.scaleTo(1),
    ...Object.fromEntries(
      DIRECTIONS.map(direction => [direction.key, () => zoom.pan(direction)]),
    ),
  });
