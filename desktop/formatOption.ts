import {FORMATS, type Format} from '../media/report/Writer';
import {UsageError} from './Command';

const NAMES = Object.keys(FORMATS) as Format[];

export const FORMAT_USAGE = `[--format ${NAMES.join('|')}]`;

/** For the `options` of `parseArgs`. */
export const FORMAT_OPTION = {format: {type: 'string'}} as const;

export const formatOf = ({format = 'text'}: {format?: string}) => {
  const known = NAMES.find(name => name === format);
  if (!known) {
    throw new UsageError(`There is no format "${format}".`);
  }
  return known;
};
