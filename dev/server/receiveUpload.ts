import {createHash} from 'node:crypto';
import {createWriteStream, existsSync, renameSync} from 'node:fs';
import {utimes} from 'node:fs/promises';
import {join} from 'node:path';
import type {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {safeFileName} from '../../media/fileName';
import {uriOfPath} from '../../media/fileUri';
import {freshFolderIn, removeFolder} from './appFiles';
import type {Sandbox} from './sandbox';

/**
 * Keeps a copy of a picked file, and gives its URI. A browser tells no path, so
 * a file counts as the same one when both its name and its content are.
 */
export const receiveUpload = async (
  body: Readable,
  {name, modified}: {name: string; modified: Date},
  {folders}: Sandbox,
) => {
  const fileName = safeFileName(name);
  const draft = await freshFolderIn(folders.handed);
  try {
    const hash = createHash('sha1').update(`${name}/`);
    const copying = pipeline(body, createWriteStream(join(draft, fileName)));
    body.on('data', chunk => hash.update(chunk));
    await copying;
    await utimes(join(draft, fileName), modified, modified);
    const folder = join(folders.handed, hash.digest('hex').slice(0, 20));
    if (!existsSync(folder)) {
      renameSync(draft, folder);
    }
    return uriOfPath(join(folder, fileName));
  } finally {
    await removeFolder(draft);
  }
};
