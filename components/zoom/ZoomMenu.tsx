import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS} from '../../helpers/theme';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {ChoiceDialog} from '../forms/ChoiceDialog';
import {PictureLabel} from '../PictureLabel';
import {Touchable} from '../Touchable';
import {messages} from './messages';
import type {Zoom} from './useZoom';
import {scaleChoice, scaleText, useZoomKeys} from './zoomSteps';

const CLOSER_SCALES = [2, 4, 8, 16];

/** `ZoomControls` for a busy screen: a label in the picture's top right corner. */
export const ZoomMenu = ({zoom}: {zoom: Zoom}) => {
  const t = useTranslate();
  const notation = useNotation();
  const [isOpen, setOpen] = useState(false);
  const choice = scaleChoice(zoom, t);
  const shown = zoom.isFitted
    ? t(messages.fit())
    : scaleText(zoom.scale, notation);
  useZoomKeys(zoom);
  return (
    <>
      <Touchable
        aria-label={`${choice.label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={look.corner}>
        <PictureLabel icon="zoom-in" iconColor="ink" text={shown} />
      </Touchable>
      {isOpen && (
        <ChoiceDialog
          {...choice}
          options={choice.options.concat(
            CLOSER_SCALES.map(value => ({
              value,
              label: scaleText(value, notation),
            })),
          )}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

const look = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: 8,
    borderRadius: RADIUS,
  },
});
