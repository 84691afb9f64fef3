import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import appJson from '../app.json';
import { LOGO_PATHS } from '../src/theme/logo';

const VIEW_BOX_SIZE = 48;

type Icon = { file: string; pixelSize: number; logoScale: number; background?: string };

const ICONS: Icon[] = [
  {
    file: 'assets/icon.png',
    pixelSize: 1024,
    logoScale: 0.76,
    background: appJson.expo.primaryColor,
  },
  // Android may mask everything outside the central 61% of an adaptive icon.
  { file: 'assets/adaptive-icon.png', pixelSize: 1024, logoScale: 0.52 },
  { file: 'assets/splash-icon.png', pixelSize: 1024, logoScale: 0.9 },
  { file: 'dev/favicon.png', pixelSize: 48, logoScale: 0.9, background: appJson.expo.primaryColor },
];

function renderIcon({ pixelSize, logoScale, background }: Icon): Buffer {
  const side = VIEW_BOX_SIZE / logoScale;
  const origin = (VIEW_BOX_SIZE - side) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${side} ${side}">
    ${LOGO_PATHS.map((pathData) => `<path fill="white" d="${pathData}"/>`).join('')}
  </svg>`;
  return new Resvg(svg, { background, fitTo: { mode: 'width', value: pixelSize } })
    .render()
    .asPng();
}

for (const icon of ICONS) {
  writeFileSync(path.join(__dirname, '..', icon.file), renderIcon(icon));
  console.log(`Wrote ${icon.file}`);
}
