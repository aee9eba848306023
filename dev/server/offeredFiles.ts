import {readdir} from 'node:fs/promises';
import {basename, join} from 'node:path';
import {uriOfPath} from '../../media/fileUri';
import type {OfferedFile} from '../protocol';

const filesIn = async (
  folder: string,
  label: string,
): Promise<OfferedFile[]> => {
  const entries = await readdir(folder, {withFileTypes: true}).catch(() => []);
  const found = entries
    .filter(({name}) => !name.startsWith('.'))
    .map(entry =>
      entry.isDirectory()
        ? filesIn(join(folder, entry.name), join(label, entry.name))
        : [
            {
              label: join(label, entry.name),
              uri: uriOfPath(join(folder, entry.name)),
            },
          ],
    );
  return (await Promise.all(found)).flat();
};

export const offeredFiles = async (folders: string[]) =>
  (
    await Promise.all(folders.map(folder => filesIn(folder, basename(folder))))
  ).flat();
