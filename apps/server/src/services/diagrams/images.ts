/** Encodes the day, night and thumbnail images of a chart or a runway diagram as WebP. */
import sharp, { type Sharp } from 'sharp';
import type { Size } from './drawing/geometry';
import { DAY_PALETTE, NIGHT_PALETTE, type Palette } from './drawing/palette';
import type { RunwayDrawing } from './drawing/runwayDrawing';
import type { NewEdition } from './storage';

export type DiagramImages = Pick<NewEdition, 'widthPx' | 'heightPx' | 'images'>;

/** 8-bit RGB. */
export interface Bitmap extends Size {
  pixels: Buffer;
}

/** Android cannot display a much larger bitmap. */
export const MAX_SIDE_PX = 4096;
/** Fills a phone's diagram card at three pixels to the point. */
const THUMBNAIL_SIDE_PX = 1152;
const MAX_LOSSLESS_BYTES = 700_000;

// In lossless mode, `quality` sets how long the encoder searches; the pixels are the same.
const DRAWING_ENCODING = { lossless: true, effort: 1, quality: 1 };
const CHART_ENCODING = { lossless: true, effort: 2, quality: 25 };
const SCAN_ENCODING = { effort: 2, quality: 85 };
const THUMBNAIL_ENCODING = { effort: 0, quality: 85 };

/**
 * Maps each channel to twice the luma minus the channel. Inverting the result inverts the lightness
 * and keeps the hue.
 */
const HUE_REVERSAL: Parameters<Sharp['recomb']>[0] = [
  [-0.402, 1.174, 0.228],
  [0.598, 0.174, 0.228],
  [0.598, 1.174, -0.772],
];
/** Black becomes this fraction of white, to limit glare in a dark cockpit. */
const NIGHT_BRIGHTNESS = 0.88;

/** Scales `size` so that its longer side is `sidePx`. */
export function scaleToSide({ width, height }: Size, sidePx: number): Size {
  const scale = sidePx / Math.max(width, height);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** Line art is smallest without loss. A scan or a photograph is not, and takes the lossy encoding. */
async function encodeChartImage(image: Sharp): Promise<Buffer> {
  const lossless = await image.clone().webp(CHART_ENCODING).toBuffer();
  if (lossless.length < MAX_LOSSLESS_BYTES) return lossless;
  const lossy = await image.clone().webp(SCAN_ENCODING).toBuffer();
  return lossy.length < lossless.length ? lossy : lossless;
}

export async function encodeChart({ pixels, width, height }: Bitmap): Promise<DiagramImages> {
  const openImage = () => sharp(pixels, { raw: { width, height, channels: 3 } });
  const [day, night, thumbnail] = await Promise.all([
    encodeChartImage(openImage()),
    encodeChartImage(
      openImage()
        .recomb(HUE_REVERSAL)
        .linear(-NIGHT_BRIGHTNESS, 255 * NIGHT_BRIGHTNESS),
    ),
    openImage()
      .resize(THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .webp(THUMBNAIL_ENCODING)
      .toBuffer(),
  ]);
  return { widthPx: width, heightPx: height, images: { day, night, thumbnail } };
}

export async function encodeDrawing({ sheet, toSvg }: RunwayDrawing, sidePx: number): Promise<DiagramImages> {
  const size = scaleToSide(sheet, sidePx);
  const rasterizeSvg = (palette: Palette, sizePx: Size) =>
    sharp(Buffer.from(toSvg(palette, sizePx))).removeAlpha();
  const [day, night, thumbnail] = await Promise.all([
    rasterizeSvg(DAY_PALETTE, size).webp(DRAWING_ENCODING).toBuffer(),
    rasterizeSvg(NIGHT_PALETTE, size).webp(DRAWING_ENCODING).toBuffer(),
    rasterizeSvg(DAY_PALETTE, scaleToSide(sheet, THUMBNAIL_SIDE_PX)).webp(DRAWING_ENCODING).toBuffer(),
  ]);
  return { widthPx: size.width, heightPx: size.height, images: { day, night, thumbnail } };
}
