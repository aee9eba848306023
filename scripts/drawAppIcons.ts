import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {PNG} from 'pngjs';
import {LOGO} from '../components/icons/logoShape';
import {launchChromium} from '../test/browser/support/chromium';
import {ROOT_FOLDER} from './folders';

/** The dark theme's, since the logo always stands on black. */
const INKS = {ink: '#f1f1f1', accent: '#4fd6e3'};
const LOGO_SIZE = Number(LOGO.viewBox.split(' ')[2]);
const ICON_PIXELS = 1024;
const IOS_ASSETS = 'ios/Nitpick/Images.xcassets';

const svg = (pixels: number, margin: number) => {
  const size = LOGO_SIZE + 2 * margin;
  const strokes = LOGO.strokes.map(
    ({path, width, color}) =>
      `  <path d="${path}" stroke="${INKS[color]}" stroke-width="${width}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${-margin} ${-margin} ${size} ${size}" fill="none">
${strokes.join('\n')}
</svg>
`;
};

/** Launchers may cut an icon down to a circle of 66 of its 108 dp. */
const androidVector = (margin = 36) => {
  const size = LOGO_SIZE + 2 * margin;
  const strokes = LOGO.strokes.map(
    ({path, width, color}) =>
      `    <path android:pathData="${path}" android:strokeColor="${INKS[color]}" android:strokeWidth="${width}" />`,
  );
  return `<!-- Drawn by \`npm run icons\`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="${size}" android:viewportHeight="${size}">
  <group android:translateX="${margin}" android:translateY="${margin}">
${strokes.join('\n')}
  </group>
</vector>
`;
};

const iosIcon = async () => {
  const browser = await launchChromium();
  try {
    const viewport = {width: ICON_PIXELS, height: ICON_PIXELS};
    const page = await browser.newPage({viewport});
    await page.setContent(
      `<body style="margin: 0; background: black">${svg(ICON_PIXELS, 12)}`,
    );
    // The App Store refuses an icon that has an alpha channel.
    return PNG.sync.write(PNG.sync.read(await page.screenshot()), {
      colorType: 2,
    });
  } finally {
    await browser.close();
  }
};

const write = (path: string, content: string | Buffer) =>
  writeFileSync(join(ROOT_FOLDER, path), content);

write('android/app/src/main/res/drawable/logo.xml', androidVector());
write(`${IOS_ASSETS}/Logo.imageset/logo.svg`, svg(120, 0));
iosIcon().then(png => write(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`, png));
