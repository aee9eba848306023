import {clockText} from '../fields/units';
import type {MarkedCue} from './cueFiles';

const EVENTS_SECTION =
  '[Events]\nFormat: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text';

/** In a container, an event starts with its place in the script and has no times. */
export const splitAssEvent = (event: string) => {
  const [order, layer, ...rest] = event.split(',');
  return {
    order: Number(order),
    layer,
    styling: rest.slice(0, 6).join(),
    text: rest.slice(6).join(),
  };
};

const timeText = (ms: number) =>
  clockText(10 * Math.round(Math.max(0, ms) / 10)).replace(/^0|\d$/g, '');

/** The script as it was before it went into the container. */
export const assFile = (header: string, events: MarkedCue[]) => {
  const script = header.replace(/\r\n?/g, '\n').trim();
  const [, start = `${script}\n\n${EVENTS_SECTION}`, end = ''] =
    /^([^]*?\n\[Events\][^]*?)(\n+\[[^]*)?$/i.exec(script) ?? [];
  const isSsa = /\nFormat: *Marked/i.test(start);
  const lines = events
    .map(event => ({...event, ...splitAssEvent(event.text.trimEnd())}))
    .sort((a, b) => a.order - b.order)
    .map(({layer, startMs, endMs, styling, text}) => {
      const first = isSsa ? `Marked=${layer || 0}` : layer || 0;
      return `Dialogue: ${[first, timeText(startMs), timeText(endMs), styling, text].join()}`;
    });
  return `${[start, ...lines].join('\n')}${end}\n`;
};
