import type * as Picker from '@react-native-documents/picker';
import {Platform} from 'react-native';
import type {OpenDescriptor} from '../../modules/media-probe/CoreBinding';
import type {Spec as System} from '../../modules/system/spec/NativeNitpickSystem';
import type {Files, IncomingFile} from '../../services/Files';
import {throwFileFailure} from '../nativeError';
import type {PhoneAppFiles} from './appFiles';
import type {Incoming} from './arrivals';
import {nameOfUri, unlessCancelled} from './picking';

interface Parts {
  system: System;
  picker: Pick<typeof Picker, 'pick' | 'releaseSecureAccess'>;
  appFiles: PhoneAppFiles;
  incoming: Incoming;
}

const iosPicker =
  ({system, picker, incoming}: Parts): Files['pick'] =>
  async (source, {several}) => {
    if (source === 'photos') {
      return (await system.pickPhotos!(several)).map(incoming);
    }
    const picked = await picker.pick({
      mode: 'open',
      requestLongTermAccess: true,
      allowMultiSelection: several,
    });
    // The picker would hold each file for good, and iOS allows only so many.
    await picker.releaseSecureAccess(
      picked.filter(file => 'bookmark' in file).map(({uri}) => uri),
    );
    return picked.map((file): IncomingFile => ({
      displayName: file.name ?? nameOfUri(file.uri),
      sourceKind: 'file',
      obtain: async () => ({
        localUri: file.uri,
        bookmark: 'bookmark' in file ? file.bookmark : undefined,
      }),
    }));
  };

/** Photos come by the file picker too, which alone gives them unredacted. */
const androidPicker =
  ({picker, incoming}: Parts): Files['pick'] =>
  async (source, {several}) => {
    // `obtain` keeps read access. The picker's lasting access includes writing.
    const picked = await picker.pick({
      mode: 'open',
      allowMultiSelection: several,
      type: source === 'photos' ? ['image/*', 'video/*'] : undefined,
    });
    return picked.map(({uri, name, type}) =>
      incoming({
        ticket: uri,
        name: name ?? nameOfUri(uri),
        sourceKind: 'file',
        isRedactable: /^(image|video)\//.test(type ?? ''),
      }),
    );
  };

export const createFiles = (parts: Parts): Files => {
  const {system, appFiles} = parts;
  const pick = (Platform.OS === 'ios' ? iosPicker : androidPicker)(parts);
  return {
    pickSources: ['files', 'photos'],
    pick: (source, options) => unlessCancelled(pick(source, options), []),
    reach: async ({localUri, bookmark}) =>
      bookmark
        ? system.resolveBookmark(bookmark).catch(throwFileFailure)
        : appFiles.locate(localUri),
    // Nothing else leads to a copy or a download of the app's own.
    forget: async ({localUri, bookmark}) =>
      bookmark ? system.releaseBookmark(bookmark) : appFiles.discard(localUri),
    playbackUri: appFiles.locate,
  };
};

export const descriptorOpener =
  (system: System, appFiles: PhoneAppFiles): OpenDescriptor =>
  uri =>
    system.openDescriptor(appFiles.locate(uri)).catch(throwFileFailure);
