import {once} from 'node:events';
import type {Words} from '../media/phrase';
import {printable} from '../media/printable';

const CLEAR_LINE = '\r\x1b[K';

/** Shows one line that the next output replaces, and only on a terminal. */
export const showProgress = (text: string) => {
  if (process.stderr.isTTY) {
    process.stderr.write(CLEAR_LINE + printable(text));
  }
};

/** Waits for a slow reader, so that output doesn't pile up in memory. */
export const print = async (text: string) => {
  showProgress('');
  if (!process.stdout.write(text)) {
    await once(process.stdout, 'drain');
  }
};

export const complain = (words: Words) => {
  showProgress('');
  console.error(`nitpick: ${printable(String(words))}`);
};
