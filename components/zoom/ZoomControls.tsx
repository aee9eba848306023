import {StyleSheet, View} from 'react-native';
import {useKeys} from '../../helpers/useKeys';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {amountText} from '../../media/fields/units';
import {Segments} from '../forms/Segments';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {fitScaleOf} from './geometry';
import {messages} from './messages';
import {DIRECTIONS} from './PanArrows';
import type {Zoom} from './useZoom';

/** Goes by powers of two, and stops at Fit on the way past it. */
const step = (zoom: Zoom, direction: 1 | -1) => {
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
    '+': () => step(zoom, 1),
    '=': () => step(zoom, 1),
    '-': () => step(zoom, -1),
    0: zoom.fit,
    1: () => zoom.scaleTo(1),
    ...Object.fromEntries(
      DIRECTIONS.map(direction => [direction.key, () => zoom.pan(direction)]),
    ),
  });

/** The buttons and keys that do what a pinch does. */
export const ZoomControls = ({zoom}: {zoom: Zoom}) => {
  const t = useTranslate();
  const notation = useNotation();
  useZoomKeys(zoom);
  return (
    <View style={look.row}>
      <IconButton
        icon="zoom-out"
        size={20}
        label={t(messages.zoomOut())}
        onPress={() => step(zoom, -1)}
      />
      <Text variant="value" testID="zoom-scale" style={look.scale}>
        {amountText(Math.round(zoom.scale * 100), 'percent', notation)}
      </Text>
      <IconButton
        icon="zoom-in"
        size={20}
        label={t(messages.zoomIn())}
        onPress={() => step(zoom, 1)}
      />
      <Segments<number | 'fit'>
        label={t(messages.zoom())}
        options={[
          {value: 'fit', label: t(messages.fit())},
          {value: 1, label: t(messages.actualSize())},
        ]}
        value={zoom.view.scale ?? 'fit'}
        onChange={scale => (scale === 'fit' ? zoom.fit() : zoom.scaleTo(scale))}
      />
    </View>
  );
};

const look = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 4,
  },
  scale: {minWidth: 44, textAlign: 'center'},
});
