import {existsSync} from 'node:fs';
import {basename} from 'node:path';
import {parseArgs} from 'node:util';
import type {Core} from '../../media/core/Core';
import {checkFile, measurementsFor} from '../../media/delivery/checkFile';
import {findPreset, PRESETS} from '../../media/delivery/presets';
import {RESULT_WRITERS} from '../../media/delivery/resultWriters';
import {readSpecFile} from '../../media/delivery/specFile';
import {Failure, reasonOf} from '../../media/failure';
import {uriOfPath} from '../../media/fileUri';
import {EXIT, UsageError, type Command} from '../Command';
import {FORMAT_OPTION, FORMAT_USAGE, formatOf} from '../formatOption';
import {printEach, statusOfReport} from '../printEach';

const specOf = async (core: Core, name: string | undefined) => {
  if (name === undefined) {
    throw new UsageError('Name a preset or a spec file with --spec.');
  }
  const preset = findPreset(name);
  if (!preset && !existsSync(name)) {
    throw new UsageError(`There is no preset or spec file "${name}".`);
  }
  return (
    preset ??
    readSpecFile(core.open(uriOfPath(name))).catch(error => {
      throw new Failure(`${name}: ${reasonOf(error)}`);
    })
  );
};

const tracksOf = (list: string | undefined) => {
  if (list !== undefined && !/^[1-9]\d*([,+][1-9]\d*)*$/.test(list)) {
    throw new UsageError('--tracks takes audio tracks from 1, such as 1,2.');
  }
  return list?.split(/[,+]/).map(Number);
};

export const command: Command = {
  usage: `--spec PRESET_OR_FILE [--tracks 1,2] ${FORMAT_USAGE} PATH…`,
  summary: `Checks each file against a delivery spec. Presets: ${PRESETS.map(({id}) => id).join(', ')}.`,
  run: async (args, core) => {
    const {values, positionals} = parseArgs({
      args,
      allowPositionals: true,
      options: {
        ...FORMAT_OPTION,
        spec: {type: 'string'},
        tracks: {type: 'string'},
      },
    });
    const writer = RESULT_WRITERS[formatOf(values)];
    const audioTracks = tracksOf(values.tracks);
    const spec = await specOf(core, values.spec);
    return printEach(positionals, {
      writer,
      decodes: measurementsFor(spec).some(name => name !== 'packets'),
      work: async (path, onProgress) => {
        const item = {id: path, displayName: basename(path), path};
        const opening = core.open(uriOfPath(path));
        const request = {spec, item, audioTracks};
        return (await checkFile(opening, request, {onProgress})).result;
      },
      statusOf: result =>
        statusOfReport(result) ||
        (result.verdict === 'pass' ? EXIT.fine : EXIT.checkFailed),
    });
  },
};
