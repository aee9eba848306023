import {parseArgs} from 'node:util';
import {measureReport} from '../../media/inspect/measureReport';
import {REPORT_WRITERS} from '../../media/report/reportWriters';
import type {Command} from '../Command';
import {FORMAT_OPTION, FORMAT_USAGE, formatOf} from '../formatOption';
import {inspectPath, printEach, statusOfReport} from '../printEach';

export const command: Command = {
  usage: `${FORMAT_USAGE} [--measure] PATH…`,
  summary:
    'Reports what each file is and holds; --measure also decodes all of it.',
  run: (args, core) => {
    const {values, positionals} = parseArgs({
      args,
      allowPositionals: true,
      options: {...FORMAT_OPTION, measure: {type: 'boolean', default: false}},
    });
    return printEach(positionals, {
      writer: REPORT_WRITERS[formatOf(values)],
      decodes: values.measure,
      work: (path, onProgress) =>
        inspectPath(core, path, {
          onProgress,
          extend: values.measure
            ? (file, report) => measureReport(file, report, {onProgress})
            : undefined,
        }),
      statusOf: statusOfReport,
    });
  },
};
