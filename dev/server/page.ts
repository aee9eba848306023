import {join} from 'node:path';
import {ROOT_FOLDER} from '../../scripts/folders';
import type {PageSetup} from '../protocol';

/** `production` leaves out React's checks, as a phone's release build does. */
export const bundlePath = (production: boolean) =>
  `/dev/index.bundle?platform=web&dev=${!production}&minify=false`;

export const pageOf = (
  setup: PageSetup,
  production: boolean,
) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Nitpick</title>
<link rel="icon" href="data:,">
<link rel="stylesheet" href="/page.css">
<div id="root"><p class="starting">Bundling Nitpick. The first time takes half a minute.</p></div>
<script type="application/json" id="setup">${JSON.stringify(setup).replaceAll('<', '\\u003c')}</script>
<script id="bundle" src="${bundlePath(production)}"
  onerror="root.firstChild.textContent = 'Nitpick can’t be bundled. The terminal says why.'; setTimeout(() => location.reload(), 5000)"></script>
</html>`;

export const STYLE_SHEET = join(ROOT_FOLDER, 'dev/page.css');
