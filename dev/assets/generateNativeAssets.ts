// Writes the app icon, the launch logo and the chimes into both native projects.

import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';
import { fixedColors } from '../../packages/mobile/src/theme/theme';
import { CHIME_NOTES, synthesizeChime } from './chimes';
import { buildLogoSvg, buildLogoVectorDrawable } from './logo';

const MOBILE_DIRECTORY = path.join(
  import.meta.dirname,
  '../../packages/mobile'
);
const ANDROID_RESOURCES = 'android/app/src/main/res';
const PNG_COLOR_TYPE_RGB = 2;

function writeAsset(relativePath: string, content: string | Uint8Array): void {
  const filePath = path.join(MOBILE_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
  console.log(relativePath);
}

function renderIosIcon(): Buffer {
  const svg = buildLogoSvg({ size: 1024, margin: 4 });
  const image = new Resvg(svg, { background: fixedColors.brand }).render();
  // The App Store rejects an icon that has an alpha channel.
  return PNG.sync.write(PNG.sync.read(image.asPng()), {
    colorType: PNG_COLOR_TYPE_RGB,
  });
}

writeAsset(
  'ios/Highbeam/Images.xcassets/AppIcon.appiconset/appIcon.png',
  renderIosIcon()
);
writeAsset(
  'ios/Shared/Shared.xcassets/Logo.imageset/logo.svg',
  buildLogoSvg({ size: 120, margin: 0 })
);
writeAsset(
  `${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`,
  // The margin keeps the logo inside the adaptive icon's 66 dp safe circle.
  buildLogoVectorDrawable({ size: 108, margin: 13 })
);
writeAsset(
  `${ANDROID_RESOURCES}/drawable/ic_notification.xml`,
  buildLogoVectorDrawable({ size: 24, margin: 0 })
);

for (const [kind, notes] of Object.entries(CHIME_NOTES)) {
  const chime = synthesizeChime(notes);
  writeAsset(`${ANDROID_RESOURCES}/raw/chime_${kind}.wav`, chime);
  writeAsset(`ios/Highbeam/Sounds/chime_${kind}.wav`, chime);
}
