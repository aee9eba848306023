import type {OpenFile} from '../core/Core';
import type {JobOptions} from '../job';
import type {Report} from '../model/report';

/** Adds what only reading the whole file can tell. */
export const measureReport = async (
  file: OpenFile,
  report: Report,
  options?: JobOptions,
): Promise<Report> => {
  const {info, text} = report;
  if (info) {
    const {measure} = await import('../measure/measure');
    return {...report, measured: await measure(file, info, {}, options)};
  }
  if (text?.truncated) {
    const {countLines} = await import('../documents/countLines');
    const {facts} = await countLines(file, text.encoding, options);
    return {...report, text: {...text, ...facts}};
  }
  return report;
};
