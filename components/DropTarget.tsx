import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {RADIUS, themedLook} from '../helpers/theme';
import {useTranslate} from '../helpers/useTranslate';
import {useServices} from '../services/context';
import {messages} from './messages';
import {StateView} from './StateView';

/** Covers the screen while files are dragged over the app. */
export const DropTarget = () => {
  const t = useTranslate();
  const look = useLook();
  const {inbox} = useServices();
  const [isDragOver, setDragOver] = useState(false);
  useEffect(() => inbox.onDragChange(setDragOver), [inbox]);
  return isDragOver ? (
    <View style={look.target}>
      <StateView icon="import" color="accent" title={t(messages.dropHere())} />
    </View>
  ) : null;
};

const useLook = themedLook(colors => ({
  target: {
    position: 'absolute',
    inset: 8,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.stripe,
    pointerEvents: 'none',
  },
}));
