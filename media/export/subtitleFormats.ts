import type {OpenFile} from '../core/Core';
import type {JobOptions} from '../job';
import type {Stream} from '../model/mediaInfo';
import {assFile, splitAssEvent} from './assFile';
import {srtFile, VTT, vttFile} from './cueFiles';
import type {ExportFormat} from './ExportFormat';
import {convertMarkup, type Markup} from './markup';
import {messages} from './messages';

/** Opens the source for as long as `work` takes. */
export type WithSource = <Result>(
  work: (file: OpenFile) => Promise<Result>,
) => Promise<Result>;

/** Any other text codec is decoded, which gives ASS. */
const STORED_MARKUP: Record<string, Markup | undefined> = {
  subrip: 'srt',
  text: 'srt',
  webvtt: 'vtt',
  ass: 'ass',
};

const FILE_TYPES = {
  srt: {label: 'SRT', mimeType: 'application/x-subrip'},
  vtt: VTT,
  ass: {label: 'ASS', mimeType: 'text/x-ssa'},
};

const readEvents = async (
  file: OpenFile,
  {index, codec}: Stream,
  options: JobOptions,
) => {
  const params = {streamIndex: index, asAss: !STORED_MARKUP[codec]};
  const {result, buffers} = await file.run('subtitleEvents', params, options);
  const {decodeText, encodingOf} = await import('../documents/encoding');
  const bytes = new Uint8Array(buffers[0]);
  const {encoding} = await encodingOf(bytes, false);
  const [header, ...texts] = decodeText(bytes, encoding).split('\x1e');
  return {
    header,
    events: result.events.map((event, i) => ({...event, text: texts[i]})),
  };
};

const subtitleFile = async (
  file: OpenFile,
  stream: Stream,
  to: Markup,
  options: JobOptions,
) => {
  const {header, events} = await readEvents(file, stream, options);
  if (to === 'ass') {
    return assFile(header, events);
  }
  const from = STORED_MARKUP[stream.codec] ?? 'ass';
  const cues = events.map(({text, ...timing}) => ({
    ...timing,
    text: convertMarkup(
      from === 'ass' ? splitAssEvent(text).text : text,
      from,
      to,
    ),
  }));
  return to === 'srt' ? srtFile(cues) : vttFile(cues);
};

/** The track's own format comes first. A track of pictures has none. */
export const subtitleFormats = (
  stem: string,
  stream: Stream,
  withSource: WithSource,
) => {
  const own = STORED_MARKUP[stream.codec];
  const markups = new Set<Markup>([own ?? 'srt', 'srt', 'vtt']);
  return (stream.subtitleForm === 'text' ? [...markups] : []).map(
    (markup): ExportFormat => ({
      ...FILE_TYPES[markup],
      detail: markup === own ? messages.asStored() : messages.converted(),
      fileName: [stem, stream.language, markup].filter(Boolean).join('.'),
      content: options =>
        withSource(file => subtitleFile(file, stream, markup, options)),
    }),
  );
};
