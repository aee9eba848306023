import {createListeners} from '../../helpers/listeners';
import type {Device, KeyPress} from '../../services/Device';
import {isDialogOpen} from '../host/dialogs';
import {CHOICE_CONTROLS} from '../host/pressOnSpace';
import {setup} from './setup';

const TAKES_ALL_KEYS = 'input, textarea, select, .dev-bar *';
const TAKES_PRESS_KEYS = `button, a, [role=button], ${CHOICE_CONTROLS}`;

const isUsedByControl = ({key, target}: KeyboardEvent) =>
  target instanceof Element &&
  (target.matches(TAKES_ALL_KEYS) ||
    ((key === ' ' || key === 'Enter') && target.matches(TAKES_PRESS_KEYS)));

const isShortcut = (event: KeyboardEvent) =>
  !(event.defaultPrevented || event.ctrlKey || event.metaKey || event.altKey) &&
  !isUsedByControl(event) &&
  !isDialogOpen();

const pressOf = ({key, shiftKey}: KeyboardEvent): KeyPress => ({
  key: key.length === 1 ? key.toLowerCase() : key,
  shift: shiftKey,
});

const keyListeners = createListeners<[KeyPress]>();
document.addEventListener('keydown', event => {
  if (isShortcut(event) && keyListeners.offer(pressOf(event))) {
    event.preventDefault();
  }
});

interface Capturable {
  captureStream?(): MediaStream;
}

/** Chromium lists no tracks, but its capture has only those that it decodes. */
const playsNoSound: Device['playsNoSound'] = ({nativeHtmlVideoRef}) => {
  const video = nativeHtmlVideoRef?.current as Capturable | null | undefined;
  const tracks = video?.captureStream?.().getTracks();
  tracks?.forEach(track => track.stop());
  return tracks?.every(({kind}) => kind !== 'audio') ?? false;
};

export const device: Device = {
  // Android's own line between phones and tablets.
  isTablet: Math.min(window.innerWidth, window.innerHeight) >= 600,
  locale: new Intl.NumberFormat().resolvedOptions().locale,
  appVersion: setup.appVersion,
  copyText: text => navigator.clipboard.writeText(text),
  playsNoSound,
  onKey: keyListeners.add,
};
