import {randomUUID} from 'node:crypto';
import {copyFileSync} from 'node:fs';
import {basename, join} from 'node:path';
import {useImperativeHandle} from 'react';
import {View} from 'react-native';
import {loadBinding} from '../../desktop/addon';
import {openDescriptor} from '../../desktop/openDescriptor';
import {createMemoryStorage} from '../../dev/stand-ins/memoryStorage';
import {createListeners} from '../../helpers/listeners';
import {pathOfUri, uriOfPath} from '../../media/fileUri';
import type {Spec as NativeCore} from '../../modules/media-probe/spec/NativeNitpickCore';
import type {
  Arrival,
  AutomationCall,
  Obtained,
} from '../../modules/system/spec/NativeNitpickSystem';
import {createServices} from '../../phone/createServices';
import type {Natives} from '../../phone/natives';
import {BUILD_FOLDER} from '../../scripts/folders';
import type {PictureSurfaceProps} from '../../services/Surfaces';
import {scratchFolder} from '../support/fixture';
import {fileSystemIn} from './fileSystem';

/** What a native module rejects with. */
export const nativeError = (code: string | null, message = 'It failed.') =>
  Object.assign(new Error(message), {code});

/** A TurboModule's event, with the native side's `emit`. */
const event = () => {
  const {add, emit} = createListeners<[unknown?]>();
  const subscribe = (listener: () => void) => ({remove: add(listener)});
  return Object.assign(subscribe, {emit});
};

/** The real core, through its Node binding. */
const createNativeCore = () => {
  const binding = loadBinding(BUILD_FOLDER);
  return {
    call: binding.call.bind(binding),
    cancel: binding.cancel.bind(binding),
    onProgress: listener =>
      binding.onProgress((jobId, fraction) => listener({jobId, fraction})),
  } as NativeCore;
};

/** A ticket is a path, whose file is copied; a bookmark is a URI. */
const createSystem = () => {
  const arrivals: Arrival[] = [];
  const calls: AutomationCall[] = [];
  const system = {
    startEvents: () => {},
    isOffline: jest.fn(async () => false),
    openDescriptor: jest.fn(openDescriptor),
    resolveBookmark: jest.fn(async (bookmark: string) => bookmark),
    releaseBookmark: jest.fn(),
    saveToPhotos: jest.fn(async () => true),
    saveInFolder: jest.fn(async () => {}),
    pickPhotos: jest.fn(),
    takeArrivals: async () => arrivals.splice(0),
    obtain: jest.fn(async (path: string, uri: string): Promise<Obtained> => {
      copyFileSync(path, pathOfUri(uri));
      return {uri};
    }),
    stopCopy: jest.fn(),
    takeCalls: async () => calls.splice(0),
    answerCall: jest.fn(),
    refuseCall: jest.fn(),
    onArrival: event(),
    onCopyProgress: event(),
    onDragChange: event(),
    onKey: event(),
    onCall: event(),
    onCallCancel: event(),
    deliver: (path: string, fields: Partial<Arrival> = {}) => {
      const name = basename(path);
      arrivals.push({ticket: path, name, sourceKind: 'share', ...fields});
      system.onArrival.emit();
    },
    call: (call: AutomationCall) => {
      calls.push(call);
      system.onCall.emit();
    },
  };
  return system;
};

const createKeychain = () => {
  const entries = new Map<string, {password: string}>();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async ({service}: {service: string}) =>
      entries.get(service) ?? false,
    setGenericPassword: async (
      _: string,
      password: string,
      {service}: {service: string},
    ) => entries.set(service, {password}),
  };
};

const PictureSurface = ({ref, ...view}: PictureSurfaceProps) => {
  useImperativeHandle(ref, () => ({draw: () => {}}), []);
  return <View {...view} />;
};

export const newContainer = () =>
  join(scratchFolder(), 'Data/Application', randomUUID().toUpperCase());

/**
 * Stand-ins written from the specs and the libraries' source. They show that
 * phone/ handles each answer, and not that a device gives those answers.
 */
export const createNatives = (container = newContainer()) => {
  const standIns = {
    nativeCore: createNativeCore(),
    system: createSystem(),
    store: {
      startEvents: () => {},
      price: jest.fn(async () => '14,99 €'),
      purchase: jest.fn(async () => ({state: 'owned', reference: '42'})),
      ownership: jest.fn(async () => ({state: 'noRecord'})),
      redeemLink: jest.fn(async () => 'store://redeem?code='),
      onUpdate: event(),
    },
    clipboard: {setString: jest.fn()},
    deviceInfo: {isTablet: () => false, getVersion: () => '1.0.0'},
    fs: fileSystemIn(container),
    keychain: createKeychain(),
    picker: {
      pick: jest.fn(),
      pickDirectory: jest.fn(),
      saveDocuments: jest.fn(),
      releaseSecureAccess: jest.fn(),
    },
    shareSheet: {open: jest.fn()},
    storage: createMemoryStorage(),
    surfaces: {PictureSurface, WebSurface: View, Gradient: View},
  };
  return standIns as typeof standIns & Natives;
};

/** The stand-ins beside the services that phone/ builds on them. */
export const createPhone = (container?: string) => {
  const natives = createNatives(container);
  return {...natives, ...createServices(natives)};
};

/** A file as iOS's document picker gives it. */
export const bookmarked = (path: string) => ({
  uri: uriOfPath(path),
  name: basename(path),
  bookmark: uriOfPath(path),
});
