import {execFileSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {existsSync, mkdirSync, mkdtempSync, renameSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {BUILD_FOLDER} from '../../scripts/folders';

/** A new empty folder under build/. */
export const scratchFolder = () => {
  mkdirSync(join(BUILD_FOLDER, 'scratch'), {recursive: true});
  return mkdtempSync(join(BUILD_FOLDER, 'scratch/'));
};

/**
 * Gives a function that returns the path of a file or folder, which `make`
 * writes at the first call. It is kept until the text of `make` changes.
 */
export const fixture =
  (name: string, make: (path: string) => unknown) => () => {
    const recipe = createHash('sha1').update(`${name}${make}`).digest('hex');
    const folder = join(BUILD_FOLDER, 'fixtures', recipe.slice(0, 12));
    if (!existsSync(folder)) {
      const draft = scratchFolder();
      make(join(draft, name));
      mkdirSync(join(folder, '..'), {recursive: true});
      try {
        renameSync(draft, folder);
      } catch {
        // Another test process finished the same fixture first.
        rmSync(draft, {recursive: true});
      }
    }
    return join(folder, name);
  };

/** Splits the literal text at spaces; a value stays within its argument. */
const argumentsOf = (text: TemplateStringsArray, values: unknown[]) => {
  const rest = [...values];
  return text.raw
    .join('\0')
    .trim()
    .split(/\s+/)
    .flatMap(word =>
      word === '\0'
        ? [rest.shift()].flat().map(String)
        : word.replace(/\0/g, () => String(rest.shift())),
    );
};

const tool =
  (program: string, ...first: string[]) =>
  (text: TemplateStringsArray, ...values: unknown[]) =>
    execFileSync(program, [...first, ...argumentsOf(text, values)], {
      maxBuffer: Infinity,
      stdio: 'pipe',
    });

/** ffmpeg`-i ${input} -c copy ${output}` gives the standard output. */
export const ffmpeg = tool('ffmpeg', '-nostdin', '-v', 'error', '-y');
export const ffprobe = tool('ffprobe', '-v', 'error');
