import {StyleSheet, View} from 'react-native';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {Segments} from '../forms/Segments';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {messages} from './messages';
import type {Zoom} from './useZoom';
import {scaleChoice, scaleText, stepZoom, useZoomKeys} from './zoomSteps';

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
        onPress={() => stepZoom(zoom, -1)}
      />
      <Text variant="value" testID="zoom-scale" style={look.scale}>
        {scaleText(zoom.scale, notation)}
      </Text>
      <IconButton
        icon="zoom-in"
        size={20}
        label={t(messages.zoomIn())}
        onPress={() => stepZoom(zoom, 1)}
      />
      <Segments {...scaleChoice(zoom, t)} />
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
