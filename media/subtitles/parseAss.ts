import {
  faultAt,
  millisecondsOf,
  trimmedLinesOf,
  type CueList,
} from './cueLines';
import {plainAssText} from './cueText';
import {messages} from './messages';

/** The format's own description puts a colon before the hundredths. */
const CLOCK = /^\s*(\d{1,4}):([0-5]?\d):([0-5]?\d)(?:[.:](\d{1,3}))?\s*$/;

const USUAL_FORMAT =
  'Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text';

const columnsOf = (format: string) =>
  format.split(',').map(name => name.trim().toLowerCase());

/** Reads the Dialogue events of an ASS or SSA script. */
export const parseAss = (text: string) => {
  const list: CueList = {cues: [], faults: []};
  let columns = columnsOf(USUAL_FORMAT);

  const readEvent = (event: string, line: number) => {
    const values = event.split(',');
    if (values.length < columns.length) {
      list.faults.push(faultAt(line, messages.missingFields, event));
      return;
    }
    const [startMs, endMs] = ['start', 'end'].map(name =>
      millisecondsOf(values[columns.indexOf(name)] ?? '', CLOCK),
    );
    if (startMs === undefined || endMs === undefined) {
      list.faults.push(faultAt(line, messages.badTiming, event));
      return;
    }
    // The text is the last column, and the only one that may hold commas.
    const marked = values.slice(columns.length - 1).join(',');
    list.cues.push({startMs, endMs, text: plainAssText(marked)});
  };

  trimmedLinesOf(text).forEach((line, index) => {
    const [, format, value] =
      /^(?:(Format)|Dialogue)\s*:\s*([^]*)/i.exec(line) ?? [];
    if (format) {
      // The styles have a Format line too.
      columns = columnsOf(value).includes('start') ? columnsOf(value) : columns;
    } else if (value !== undefined) {
      readEvent(value, index + 1);
    }
  });
  return list;
};
