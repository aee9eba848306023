import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import clipboard from '@react-native-clipboard/clipboard';
import * as picker from '@react-native-documents/picker';
import deviceInfo from 'react-native-device-info';
import * as fs from 'react-native-fs';
import * as keychain from 'react-native-keychain';
import shareSheet from 'react-native-share';
import store from '../modules/billing/spec/NativeNitpickBilling';
import nativeCore from '../modules/media-probe/spec/NativeNitpickCore';
import system from '../modules/system/spec/NativeNitpickSystem';
import {Gradient} from './surfaces/Gradient';
import {PictureSurface} from './surfaces/PictureSurface';
import {WebSurface} from './surfaces/WebSurface';

/** All that exists only on a device. Tests hand in stand-ins for it. */
export const natives = {
  nativeCore,
  system,
  store,
  clipboard,
  deviceInfo,
  fs,
  keychain,
  picker,
  shareSheet,
  storage: createAsyncStorage('nitpick'),
  surfaces: {PictureSurface, WebSurface, Gradient},
};

export type Natives = typeof natives;
