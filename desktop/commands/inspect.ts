import {parseArgs} from 'node:util';
import {REPORT_WRITERS} from '../../media/report/reportWriters';
import type {Command} from '../Command';
import {FORMAT_OPTION, FORMAT_USAGE, formatOf} from '../formatOption';
import {inspectPath, printEach, statusOfReport} from '../printEach';

export const command: Command = {
  usage: `${FORMAT_USAGE} PATH…`,
  summary: 'Reports what each file is and holds.',
  run: (args, core) => {
    const {values, positionals} = parseArgs({
      args,
      allowPositionals: true,
      options: {...FORMAT_OPTION},
    });
    return printEach(positionals, {
      writer: REPORT_WRITERS[formatOf(values)],
      decodes: false,
      work: path => inspectPath(core, path),
      statusOf: statusOfReport,
    });
  },
};
