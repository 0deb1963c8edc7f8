// Draws the ladybird and writes every icon made from it: `node scripts/drawIcons.mjs`.
import {Buffer} from 'node:buffer';
import fs from 'node:fs';
import process from 'node:process';
import {fileURLToPath} from 'node:url';
import sharp from 'sharp';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const CORAL = '#FF7F50';
const INK = '#222222';
const INK_ON_DARK = '#F6F6F6';

const dot = (x, y, r) =>
  `M${x - r},${y}a${r},${r} 0 1 0 ${2 * r},0a${r},${r} 0 1 0 ${-2 * r},0z`;
const bothSides = (x, y, r) => dot(54 - x, y, r) + dot(54 + x, y, r);

// On the 108-unit grid of Android's adaptive icons, inside its safe circle.
const WINGS =
  'M53,44H41C35.5,48 32,53.5 32,60C32,72 41,81 53,82z' +
  'M55,44H67C72.5,48 76,53.5 76,60C76,72 67,81 55,82z';
const SPOTS =
  bothSides(8, 52, 3.25) + bothSides(14, 62, 4) + bothSides(7.5, 72, 3.25);
const HEAD = 'M42.5,42A11.7,11.7 0 0 1 65.5,42z';
const FEELERS = 'M50,34Q48.5,28 44,26.5M58,34Q59.5,28 64,26.5';

const ladybird = ink => [
  {fill: CORAL, path: WINGS},
  {fill: INK, path: SPOTS},
  {fill: ink, path: HEAD},
  {stroke: ink, path: FEELERS},
];
const PLAIN = [
  {fill: '#FFFFFF', path: WINGS + SPOTS + HEAD},
  {stroke: '#FFFFFF', path: FEELERS},
];

/** `view` is how many of the grid's units show, around its centre. */
function svg(shapes, view, style = '') {
  const corner = 54 - view / 2;
  const paths = shapes.map(({fill, stroke, path}) =>
    fill
      ? `<path fill="${fill}" fill-rule="evenodd" d="${path}"/>`
      : `<path fill="none" stroke="${stroke}" stroke-width="2.5" stroke-linecap="round" d="${path}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${corner} ${corner} ${view} ${view}" width="120" height="120">${style}${paths.join('')}</svg>\n`;
}

function vectorDrawable(shapes, view, dp) {
  const shift = view / 2 - 54;
  const paths = shapes.map(({fill, stroke, path}) =>
    fill
      ? `    <path android:fillColor="${fill}" android:fillType="evenOdd" android:pathData="${path}" />`
      : `    <path android:strokeColor="${stroke}" android:strokeWidth="2.5" android:strokeLineCap="round" android:pathData="${path}" />`,
  );
  return `<!-- Written by scripts/drawIcons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${dp}dp" android:height="${dp}dp"
  android:viewportWidth="${view}" android:viewportHeight="${view}">
  <group android:translateX="${shift}" android:translateY="${shift}">
${paths.join('\n')}
  </group>
</vector>
`;
}

const png = (ink, pixels) =>
  sharp(Buffer.from(svg(ladybird(ink), 76)), {density: 720}).resize(pixels);
const onWhite = pixels => png(INK, pixels).flatten({background: '#FFFFFF'});

const ANDROID = 'android/app/src/main/res/drawable';
const IOS = 'ios/InsectEncyclopedia/Images.xcassets';
const THEMED_INK = `<style>svg{color:${INK}}@media(prefers-color-scheme:dark){svg{color:${INK_ON_DARK}}}</style>`;

for (const [file, text] of Object.entries({
  [`${ANDROID}/ladybird.xml`]: vectorDrawable(ladybird('@color/ink'), 108, 108),
  [`${ANDROID}/ladybird_plain.xml`]: vectorDrawable(PLAIN, 108, 108),
  [`${ANDROID}/ic_reminder.xml`]: vectorDrawable(PLAIN, 64, 24),
  [`${IOS}/Ladybird.imageset/light.svg`]: svg(ladybird(INK), 60),
  [`${IOS}/Ladybird.imageset/dark.svg`]: svg(ladybird(INK_ON_DARK), 60),
  'public/favicon.svg': svg(ladybird('currentColor'), 60, THEMED_INK),
})) {
  fs.writeFileSync(file, text);
}
await onWhite(1024).toFile(`${IOS}/AppIcon.appiconset/light.png`);
await png(INK_ON_DARK, 1024).toFile(`${IOS}/AppIcon.appiconset/dark.png`);
await onWhite(180).toFile('public/apple-touch-icon.png');
