// Derives the committed icons from assets/logo.svg, and the committed fonts from Inter. Run `npm run assets`.
import { copyFile, readFile, writeFile } from 'node:fs/promises';

import sharp from 'sharp';
import subsetFont from 'subset-font';

const INTER_DIRECTORY = 'node_modules/@expo-google-fonts/inter';
const FONT_WEIGHTS = { Regular: 400, SemiBold: 600, Bold: 700, ExtraBold: 800 };
// Latin with its extensions, punctuation, the euro sign and the minus sign. The phone's own font draws the rest.
const CODE_POINT_RANGES = [
  [0x20, 0x17f],
  [0x218, 0x21b],
  [0x2010, 0x2027],
  [0x20ac, 0x20ac],
  [0x2192, 0x2192],
  [0x2212, 0x2212],
];
const BRAND_COLOR = '#1F45C9';

/** Rasterises `svg` at `size` pixels, with `margin` logo units of space added on each side. */
function rasteriseSvg(svg, size, margin = 0) {
  const viewBox = `${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}`;
  return sharp(
    Buffer.from(svg.replace('viewBox="0 0 100 100"', `width="${size}" height="${size}" viewBox="${viewBox}"`)),
  );
}

async function writeIcons() {
  const logo = await readFile('assets/logo.svg', 'utf8');
  const mark = logo.replace(/<rect[^>]+>/, '');
  const luminanceMask = mark.replaceAll('#FFD60A', '#FFFFFF').replaceAll(BRAND_COLOR, '#000000');
  const whiteMark = luminanceMask.replace(
    /<g.+<\/g>/s,
    '<mask id="mark">$&</mask><rect width="100" height="100" fill="#FFFFFF" mask="url(#mark)"/>',
  );

  await rasteriseSvg(logo, 1024).flatten({ background: BRAND_COLOR }).toFile('assets/icon.png');
  await rasteriseSvg(logo, 216).toFile('assets/logo.png');
  await rasteriseSvg(logo, 1024, 25).toFile('assets/splash-icon.png');
  await rasteriseSvg(mark, 1024, 25).toFile('assets/adaptive-icon.png');
  await rasteriseSvg(whiteMark, 1024, 25).toFile('assets/monochrome-icon.png');
  await rasteriseSvg(whiteMark, 96, -13).toFile('assets/notification-icon.png');
}

async function writeFonts() {
  const codePoints = CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index),
  );
  for (const [name, weight] of Object.entries(FONT_WEIGHTS)) {
    const font = await readFile(`${INTER_DIRECTORY}/${weight}${name}/Inter_${weight}${name}.ttf`);
    await writeFile(`assets/fonts/Inter-${name}.ttf`, await subsetFont(font, String.fromCodePoint(...codePoints)));
  }
  await copyFile(`${INTER_DIRECTORY}/LICENSE_FONT`, 'assets/fonts/LICENSE');
}

await writeIcons();
await writeFonts();
