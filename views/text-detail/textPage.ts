import {FONTS, GUTTER, type Colors} from '../../helpers/theme';
import type {NumberedLine} from '../../media/documents/textLines';
import {escapeHtml, webPage} from '../document-detail/webPage';

const FONT_SIZE = 14;
const CONTROL_PICTURES = 0x2400;

/** Shows each control character but the tab as its symbol, such as ␛. */
const withVisibleControls = (text: string) =>
  text.replace(/[^\t -\uffff]/g, control =>
    String.fromCharCode(CONTROL_PICTURES + control.charCodeAt(0)),
  );

const lineOf = ({number, text}: NumberedLine) =>
  `<div data-number="${number ?? ''}">${escapeHtml(withVisibleControls(text))}\n</div>`;

/** The numbers are drawn by the style, so that a selection leaves them out. */
export const textPage = (
  lines: NumberedLine[],
  colors: Colors,
  fontScale: number,
) => {
  const digits = String(lines.at(-1)?.number ?? '').length;
  const style = `
    html {scrollbar-color: ${colors.outline} ${colors.ground}}
    body {outline-offset: -4px; padding: 4px ${GUTTER}px ${GUTTER}px; background: ${colors.ground}; color: ${colors.ink};
      font: ${FONT_SIZE * fontScale}px/1.5 ${FONTS.mono}, ui-monospace, monospace}
    div {position: relative; padding-left: ${digits + 1.5}ch; tab-size: 4;
      white-space: pre-wrap; overflow-wrap: anywhere; unicode-bidi: plaintext}
    div::before {content: attr(data-number); position: absolute; left: 0; width: ${digits}ch;
      white-space: pre; text-align: right; color: ${colors.muted}}`;
  // A keyboard can't enter, and so can't scroll, a page with nothing to focus.
  return webPage(style, `<body tabindex="0">${lines.map(lineOf).join('')}`);
};
