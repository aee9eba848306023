import {COLORS} from '../../helpers/theme';
import {escapeHtml, webPage} from '../document-detail/webPage';

const {ground, rule, stage} = COLORS.light;

export const BACKDROPS = {
  chequered: `repeating-conic-gradient(${rule} 0 25%, ${ground} 0 50%) 0 0 / 16px 16px`,
  white: ground,
  black: stage,
};

export type Backdrop = keyof typeof BACKDROPS;

/** As an image, a drawing can run no script and make no request. */
export const svgPage = (source: string, label: string, backdrop: Backdrop) =>
  webPage(
    `html {height: 100%; background: ${BACKDROPS[backdrop]}}
    img {position: absolute; box-sizing: border-box; width: 100%; height: 100%;
      padding: 8px; object-fit: contain}`,
    `<img alt="${escapeHtml(label)}" src="${source}">`,
  );
