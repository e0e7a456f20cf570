/** Redraws the icons and the splash image in `apps/mobile/assets` from the brand mark. */
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { BRAND_MARK } from '../apps/mobile/src/theme/brandMark';
import { PALETTES } from '../apps/mobile/src/theme/palette';

const { headerEnd, brandTile, onHeader, accent } = PALETTES.light;

const BACKGROUND = `
  <linearGradient id="navy" x2="1" y2="1"><stop stop-color="${brandTile}"/><stop offset="1" stop-color="${headerEnd}"/></linearGradient>
  <rect width="64" height="64" fill="url(#navy)"/>`;

function drawMark(scale: number, markingColor: string): string {
  return `<g transform="translate(32 32) scale(${scale}) translate(-32 -33)">
    <path d="${BRAND_MARK.aircraft}" fill="${onHeader}"/>
    <path d="${BRAND_MARK.standMarking}" stroke="${markingColor}" stroke-width="3" stroke-linecap="round"/></g>`;
}

async function writeIcon(fileName: string, sizePx: number, content: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 64 64">${content}</svg>`;
  await sharp(Buffer.from(svg)).toFile(
    fileURLToPath(new URL(`../apps/mobile/assets/${fileName}`, import.meta.url)),
  );
}

await writeIcon('icon.png', 1024, BACKGROUND + drawMark(0.9, accent));
// Android masks an adaptive icon to its central 61%.
await writeIcon('adaptive-icon.png', 1024, drawMark(0.62, accent));
await writeIcon('splash.png', 512, drawMark(0.8, accent));
await writeIcon('notification-icon.png', 96, drawMark(1.15, onHeader));
