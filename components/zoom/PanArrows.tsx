import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, TOUCH_SIZE} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import {Icon} from '../icons/Icon';
import {Touchable} from '../Touchable';
import {placeOf} from './geometry';
import {messages} from './messages';
import type {Zoom} from './useZoom';

export const DIRECTIONS = [
  {side: 'left', key: 'a', x: -1, y: 0, label: messages.panLeft()},
  {side: 'right', key: 'd', x: 1, y: 0, label: messages.panRight()},
  {side: 'up', key: 'w', x: 0, y: -1, label: messages.panUp()},
  {side: 'down', key: 's', x: 0, y: 1, label: messages.panDown()},
] as const;

/** Pans without dragging, along each axis on which the picture overflows. */
export const PanArrows = ({zoom}: {zoom: Zoom}) => {
  const t = useTranslate();
  if (!zoom.geometry) {
    return null;
  }
  const {frame} = zoom.geometry;
  const {width, height} = placeOf(zoom.geometry, zoom.view);
  return DIRECTIONS.filter(({x}) =>
    x ? width > frame.width + 1 : height > frame.height + 1,
  ).map(direction => (
    <Touchable
      key={direction.side}
      aria-label={t(direction.label)}
      onPress={() => zoom.pan(direction)}
      style={[look.target, look[direction.side]]}>
      <View style={look.chip}>
        <Icon name={direction.side} size={12} />
      </View>
    </Touchable>
  ));
};

const look = StyleSheet.create({
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  chip: {padding: 6, borderRadius: RADIUS, backgroundColor: COLORS.dark.scrim},
  left: {left: 0, top: '50%', marginTop: -TOUCH_SIZE / 2},
  right: {right: 0, top: '50%', marginTop: -TOUCH_SIZE / 2},
  up: {top: 0, left: '50%', marginLeft: -TOUCH_SIZE / 2},
  down: {bottom: 0, left: '50%', marginLeft: -TOUCH_SIZE / 2},
});
