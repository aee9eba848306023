import type {AppFiles, Files} from '../../services/Files';
import {isCanned} from '../stand-ins/cannedProbe';
import type {Server} from './server';
import {serverUrl} from './setup';
import {incomingUpload} from './upload';

const chooseFiles = (multiple: boolean) =>
  new Promise<File[]>(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {type: 'file', hidden: true, multiple});
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    document.body.append(input);
    input.click();
  });

export const createFiles = (server: Server): Files => ({
  pickSources: ['files'],
  pick: async (_, {several}) =>
    (await chooseFiles(several)).map(file => incomingUpload(file, 'file')),
  reach: async ({localUri}) => localUri,
  forget: ({localUri}) => server.call('forget', localUri),
  playbackUri: uri => (isCanned(uri) ? 'data:,' : serverUrl('/file', {uri})),
});

export const createAppFiles = (server: Server): AppFiles => ({
  reserve: (folder, name) => server.call('reserve', folder, name),
  discard: uri => server.call('discard', uri),
  cacheSizeBytes: () => server.call('cacheSizeBytes'),
  clearCache: () => server.call('clearCache'),
});
