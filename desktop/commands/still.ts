import {existsSync} from 'node:fs';
import {dirname} from 'node:path';
import {parseArgs} from 'node:util';
import {uriOfPath} from '../../media/fileUri';
import {writeStill} from '../../media/still/still';
import {EXIT, UsageError, type Command} from '../Command';
import {wholeNumberOf, withNumberedFrame} from '../numberedFrame';
import {inspectPath, statusOfReport} from '../printEach';
import {complain} from '../terminal';

const targetOf = (path: string) => {
  if (/\.(jpe?g|tiff?|webp|gif|bmp|heic|avif|exr|dpx)$/i.test(path)) {
    throw new UsageError('A still is a PNG, so end its name in .png.');
  }
  if (!existsSync(dirname(path))) {
    throw new UsageError(`There is no folder "${dirname(path)}".`);
  }
  return uriOfPath(path);
};

export const command: Command = {
  usage: '--frame N --out FILE.png VIDEO',
  summary: 'Saves frame N, counted from 0, at its full size and bit depth.',
  run: async (args, core) => {
    const {values, positionals} = parseArgs({
      args,
      allowPositionals: true,
      options: {frame: {type: 'string'}, out: {type: 'string'}},
    });
    if (!values.frame || !values.out || positionals.length !== 1) {
      throw new UsageError('Name a frame, a file to write and one video.');
    }
    const index = wholeNumberOf('--frame', values.frame);
    const target = targetOf(values.out);
    const [path] = positionals;
    const report = await inspectPath(core, path);
    if (report.error) {
      return statusOfReport(report);
    }
    const {damage} = await withNumberedFrame(core, path, report, index, frame =>
      writeStill(core, frame, target),
    );
    if (damage) {
      complain(damage);
    }
    return EXIT.fine;
  },
};
