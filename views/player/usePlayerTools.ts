import {useState} from 'react';
import {messages as scopeMessages} from '../../components/scopes/messages';
import type {Tool} from '../../components/Toolbar';
import {pixelAt} from '../../components/zoom/geometry';
import type {Zoom} from '../../components/zoom/useZoom';
import {useGate} from '../../helpers/useGate';
import {useTranslate} from '../../helpers/useTranslate';
import type {Point} from '../../media/picture/PictureReader';
import {messages} from './messages';

interface Shown {
  scopes?: boolean;
  falseColor?: boolean;
  pixel?: Point;
  bitrate?: boolean;
}

interface Options {
  showScopes?: boolean;
  hasOnePanel: boolean;
  isUnreadable: boolean;
}

const middlePixel = ({geometry, view}: Zoom) =>
  geometry &&
  pixelAt(geometry, view, {
    x: geometry.frame.width / 2,
    y: geometry.frame.height / 2,
  });

/** Which of Pro's readings are on, and the switches for them. */
export const usePlayerTools = (
  zoom: Zoom,
  {showScopes, hasOnePanel, isUnreadable}: Options,
) => {
  const t = useTranslate();
  const {isLocked} = useGate('scopes');
  const [chosen, setChosen] = useState<Shown>({scopes: showScopes});
  // Turning the device can leave both on with room for only one.
  const bitrate = chosen.bitrate && !(hasOnePanel && chosen.scopes);
  const shown: Shown = isLocked ? {} : {...chosen, bitrate};
  const show = (changes: Shown) => setChosen({...shown, ...changes});
  const alone = hasOnePanel ? {scopes: false, bitrate: false} : {};
  const tool = (name: keyof Shown, icon: Tool['icon'], on: Shown): Tool => ({
    icon,
    label: t(name === 'scopes' ? scopeMessages.scopes() : messages[name]()),
    pro: name === 'bitrate' ? 'measurements' : 'scopes',
    disabled: isUnreadable && (name === 'falseColor' || name === 'pixel'),
    isOn: Boolean(shown[name]),
    onPress: () => show(shown[name] ? {[name]: undefined} : on),
  });
  return {
    shown,
    readPixel:
      isLocked || isUnreadable ? undefined : (pixel?: Point) => show({pixel}),
    tools: [
      tool('scopes', 'fund', {...alone, scopes: true}),
      tool('falseColor', 'bg-colors', {falseColor: true}),
      tool('pixel', 'aim', {pixel: middlePixel(zoom)}),
      tool('bitrate', 'bar-chart', {...alone, bitrate: true}),
    ],
  };
};
