import type * as Picker from '@react-native-documents/picker';
import {Platform} from 'react-native';
import type ShareSheet from 'react-native-share';
import type {Spec as System} from '../../modules/system/spec/NativeNitpickSystem';
import type {OutgoingFile, Sharing} from '../../services/Sharing';
import {throwFileFailure} from '../nativeError';
import type {PhoneAppFiles} from './appFiles';
import {nameOfUri, unlessCancelled} from './picking';

interface Parts {
  system: System;
  picker: Pick<typeof Picker, 'pickDirectory' | 'saveDocuments'>;
  shareSheet: Pick<typeof ShareSheet, 'open'>;
  appFiles: PhoneAppFiles;
}

export const createSharing = ({
  system,
  picker,
  shareSheet,
  appFiles: {locate},
}: Parts): Sharing => {
  const urisOf = (files: OutgoingFile[]) => files.map(({uri}) => locate(uri));

  const save = async (files: OutgoingFile[]) => {
    // Android's save dialog takes one file, so several go into a folder.
    if (files.length > 1 && Platform.OS === 'android') {
      const folder = await picker.pickDirectory({requestLongTermAccess: false});
      for (const {uri, mimeType} of files) {
        await system.saveInFolder!(locate(uri), mimeType, folder.uri);
      }
      return;
    }
    const saved = await picker.saveDocuments({
      sourceUris: urisOf(files),
      fileName: nameOfUri(files[0].uri),
      mimeType: files[0].mimeType,
      // Otherwise iOS moves the file.
      copy: true,
    });
    const problem = saved.find(({error}) => error)?.error;
    if (problem) {
      throw new Error(problem);
    }
  };

  return {
    share: async files => {
      const urls = urisOf(files);
      const {success} = await shareSheet
        .open({
          // Many Android apps take one file, but no list of one.
          ...(urls.length === 1 ? {url: urls[0]} : {urls}),
          type: files[0].mimeType,
          failOnCancel: false,
        })
        .catch(throwFileFailure);
      return success ? 'done' : 'cancelled';
    },
    saveToFiles: files =>
      unlessCancelled(
        save(files).then(() => 'done'),
        'cancelled',
      ),
    saveToPhotos: async files => {
      for (const {uri, mimeType} of files) {
        const saving = system.saveToPhotos(locate(uri), mimeType);
        if (!(await saving.catch(throwFileFailure))) {
          return 'denied';
        }
      }
      return 'done';
    },
  };
};
