import {readdirSync, realpathSync, statSync} from 'node:fs';
import {basename, join, sep} from 'node:path';

interface FoundFile {
  /** As the caller wrote it, or beneath the folder that they named. */
  path: string;
  /** From that folder down. For a file that was named itself, its name. */
  relativePath: string;
}

/** What is no folder, or can't be listed, passes as a file: opening it says why. */
const listFolder = (path: string) => {
  try {
    return statSync(path).isDirectory()
      ? {
          real: realpathSync(path),
          entries: readdirSync(path, {withFileTypes: true}),
        }
      : undefined;
  } catch {
    return undefined;
  }
};

function* walk(
  path: string,
  within: string,
  above: string[],
): Generator<FoundFile> {
  const folder = listFolder(path);
  if (!folder) {
    yield {path, relativePath: within || basename(path)};
    return;
  }
  const isLoop = above.includes(folder.real);
  const entries = folder.entries
    .filter(({name}) => !isLoop && !name.startsWith('.'))
    .sort((a, b) => (a.name < b.name ? -1 : 1));
  for (const entry of entries) {
    const inner = `${path}${path.endsWith(sep) ? '' : sep}${entry.name}`;
    const relativePath = join(within, entry.name);
    yield* entry.isFile()
      ? [{path: inner, relativePath}]
      : walk(inner, relativePath, [...above, folder.real]);
  }
}

/** The named files, and those in the named folders: sorted, without dot-files. */
export function* filesUnder(paths: readonly string[]) {
  for (const path of paths) {
    yield* walk(path, '', []);
  }
}
