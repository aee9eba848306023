import type {Words} from '../phrase';

export type Cell = Words | number | boolean | undefined;

/** Without it, Excel reads UTF-8 in the computer's own code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** Excel spills a longer cell into the next row. */
const MAX_CELL_LENGTH = 32000;
const FORMULA_START = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

const cellText = (cell: Cell = '') => {
  if (typeof cell === 'number' || typeof cell === 'boolean') {
    return String(cell);
  }
  const whole = String(cell).replace(/[^\P{Cc}\t\r\n]/gu, '\ufffd');
  const text =
    whole.length > MAX_CELL_LENGTH
      ? `${whole.slice(0, MAX_CELL_LENGTH)}…`
      : whole;
  const inert = FORMULA_START.test(text) ? `'${text}` : text;
  return /[",;\t\r\n]/.test(inert) ? `"${inert.replace(/"/g, '""')}"` : inert;
};

/** One line of RFC 4180, in which a spreadsheet takes no text for a formula. */
export const csvRow = (cells: readonly Cell[]) =>
  `${cells.map(cellText).join(',')}\r\n`;

/** The first line of a file. */
export const csvHeader = (names: readonly Cell[]) =>
  BYTE_ORDER_MARK + csvRow(names);
