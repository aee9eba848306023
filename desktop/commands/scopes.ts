import {mkdir} from 'node:fs/promises';
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {withOpenFile, type Core} from '../../media/core/Core';
import {uriOfPath} from '../../media/fileUri';
import {decodeImage} from '../../media/image/decodeImage';
import type {FrameStamp} from '../../media/picture/FrameProbe';
import type {PictureReader} from '../../media/picture/PictureReader';
import {jsonText} from '../../media/report/Writer';
import {
  SCOPE_KINDS,
  type ScopeKind,
  type Scopes,
} from '../../media/scopes/Scopes';
import {EXIT, UsageError, type Command} from '../Command';
import {wholeNumberOf, withNumberedFrame} from '../numberedFrame';
import {failureOfSystemError} from '../openDescriptor';
import {inspectPath, statusOfReport} from '../printEach';
import {scopePng} from '../scopePng';
import {print} from '../terminal';

const writePictures = async (
  core: Core,
  folder: string,
  reader: PictureReader,
) => {
  const write = (name: string, kind: ScopeKind, scopes: Scopes) =>
    core.write(uriOfPath(join(folder, `${name}.png`)), scopePng(kind, scopes));
  const luma = await reader.scopes();
  await mkdir(folder, {recursive: true}).catch(error => {
    throw failureOfSystemError(error);
  });
  for (const kind of SCOPE_KINDS) {
    await write(kind, kind, luma);
  }
  const rgb = await reader.scopes({kinds: ['waveform'], channels: 'rgb'});
  await write('parade', 'waveform', rgb);
};

export const command: Command = {
  usage: '--frame N [--out DIR] FILE',
  summary:
    'Gives the levels of a video frame or a photo, and draws its scopes.',
  run: async (args, core) => {
    const {values, positionals} = parseArgs({
      args,
      allowPositionals: true,
      options: {frame: {type: 'string', default: '0'}, out: {type: 'string'}},
    });
    if (positionals.length !== 1) {
      throw new UsageError('Name one video or photo.');
    }
    const index = wholeNumberOf('--frame', values.frame);
    const [path] = positionals;
    const report = await inspectPath(core, path);
    if (report.error) {
      return statusOfReport(report);
    }
    if (report.image && index !== 0) {
      throw new UsageError('A photo has only frame 0.');
    }

    const read = async ({
      reader,
      stamp,
    }: {
      reader: PictureReader;
      stamp?: FrameStamp;
    }) => {
      const {scale, summary} = await reader.scopes({kinds: []});
      if (values.out) {
        await writePictures(core, values.out, reader);
      }
      const {timeMs, timecode, damage} = stamp ?? {};
      const {assumed} = reader.color;
      return {
        path,
        frame: index,
        timeMs,
        timecode,
        damage,
        ...scale,
        assumed,
        ...summary,
      };
    };
    const readings = report.image
      ? await withOpenFile(core.open(uriOfPath(path)), async file =>
          read({reader: await decodeImage(file)}),
        )
      : await withNumberedFrame(core, path, report, index, read);
    await print(`${jsonText(readings)}\n`);
    return EXIT.fine;
  },
};
