/** Decodes a PDF, PNG or JPEG chart into a bitmap. Refusals are `OperatorError`s. */
import type { PDFiumDocument } from '@hyzyla/pdfium';
import sharp, { type Sharp } from 'sharp';
import { OperatorError } from '../../core/operatorError';
import type { Airport } from './airports';
import type { Size } from './drawing/geometry';
import { MAX_SIDE_PX, scaleToSide, type Bitmap } from './images';

const MAX_MEGAPIXELS = 100;
const MIN_SIDE_PX = 100;
const PDF_TRAILER_BYTES = 1024;

function refuseUnreadableFile(error: unknown): never {
  const [reason] = (error as Error).message.split('\n');
  throw new OperatorError(`The file cannot be read as a chart (${reason}).`, { cause: error });
}

function checkSize({ width, height }: Size): void {
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new OperatorError(
      `The image is ${width} × ${height} px; the limit is ${MAX_MEGAPIXELS} megapixels.`,
    );
  }
  if (Math.min(width, height) < MIN_SIDE_PX) {
    throw new OperatorError(
      `The image is ${width} × ${height} px; a chart needs at least ${MIN_SIDE_PX} px a side.`,
    );
  }
}

async function toBitmap(image: Sharp): Promise<Bitmap> {
  const { data, info } = await image
    .flatten({ background: 'white' })
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadableFile);
  if (data.equals(Buffer.alloc(data.length, 0xff)))
    throw new OperatorError('The file is blank, so it is not a chart.');
  return { pixels: data, width: info.width, height: info.height };
}

export async function decodeImage(content: Buffer): Promise<Bitmap> {
  // `metadata` reads only the header, so an oversized image is refused before it is decoded.
  const image = sharp(content, { limitInputPixels: false, autoOrient: true });
  checkSize(await image.metadata().catch(refuseUnreadableFile));
  return toBitmap(image.resize(MAX_SIDE_PX, MAX_SIDE_PX, { fit: 'inside', withoutEnlargement: true }));
}

/** An FAA chart carries a serial such as `AL-106 (FAA)`, and its airport's identifier as in `(DAL)`. */
function checkFaaIdentifier(pageText: string, { icao, stations }: Airport): void {
  if (!/AL-\d+ \(FAA\)/.test(pageText)) return;
  const identifiers = pageText.match(/(?<=\()(?!FAA)[A-Z\d]{3,4}(?=\))/g);
  const airportCodes = [icao, icao.slice(1), ...stations.map((station) => station.iata)];
  if (identifiers && !identifiers.some((identifier) => airportCodes.includes(identifier))) {
    throw new OperatorError(`The file is the FAA's chart of ${identifiers[0]}, not of ${icao}.`);
  }
}

async function renderOnlyPage(document: PDFiumDocument, airport: Airport): Promise<Bitmap> {
  const pageCount = document.getPageCount();
  if (pageCount !== 1) {
    throw new OperatorError(`The PDF has ${pageCount} pages. Save the diagram's page as a file of its own.`);
  }
  const page = document.getPage(0);
  checkFaaIdentifier(page.getText(), airport);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const size = scaleToSide({ width: originalWidth, height: originalHeight }, MAX_SIDE_PX);
  checkSize(size);
  // The library sets PDFium's REVERSE_BYTE_ORDER flag, so its "BGRA" bitmap is RGBA.
  const { data, width, height } = await page
    .render({ ...size, render: 'bitmap' })
    .catch(refuseUnreadableFile);
  return toBitmap(sharp(data, { raw: { width, height, channels: 4 } }));
}

export async function decodePdf(content: Buffer, airport: Airport): Promise<Bitmap> {
  // PDFium repairs a truncated file where it can, which could publish part of a chart.
  if (!content.includes('%%EOF', -PDF_TRAILER_BYTES))
    throw new OperatorError('The PDF is incomplete. Download it again.');
  const { PDFiumLibrary } = await import('@hyzyla/pdfium');
  const library = await PDFiumLibrary.init();
  let document: PDFiumDocument | undefined;
  try {
    document = await library.loadDocument(content).catch(refuseUnreadableFile);
    return await renderOnlyPage(document, airport);
  } finally {
    document?.destroy();
    library.destroy();
  }
}
