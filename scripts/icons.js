// `node scripts/icons.js`: redraws every app icon from web/public/icon.svg.
import {mkdirSync, readFileSync} from 'node:fs';
import {dirname} from 'node:path';
import sharp from 'sharp';
import {inProject} from './support/root.js';

const rounded = readFileSync(inProject('web/public/icon.svg'), 'utf8');
const [background] = /<rect width="108"[^>]*>/.exec(rounded);

// The system cuts its own shape from a square icon, and Android shows only the middle two thirds.
const square = rounded.replace(background, background.replace(/ rx="\d+"/, ''));
const foreground = rounded
  .replace(background, '')
  .replace('0 0 108 108', '-24 -24 156 156');

const ANDROID = 'android/app/src/main/res/mipmap-xxxhdpi';
const ICONS = [
  ['web/public/icon-32.png', rounded, 32],
  ['web/public/icon-192.png', rounded, 192],
  ['web/public/icon-512.png', rounded, 512],
  ['web/public/icon-full.png', square, 512],
  [`${ANDROID}/ic_launcher.png`, rounded, 192],
  [`${ANDROID}/ic_launcher_foreground.png`, foreground, 432],
  [
    'ios/TilingQuotes/Images.xcassets/AppIcon.appiconset/icon.png',
    square,
    1024,
  ],
];

for (const [path, svg, size] of ICONS) {
  const image = sharp(Buffer.from(svg), {density: 720}).resize(size, size);
  mkdirSync(dirname(inProject(path)), {recursive: true});
  // The App Store refuses an icon that has an alpha channel.
  await (svg === square ? image.removeAlpha() : image)
    .png()
    .toFile(inProject(path));
}
