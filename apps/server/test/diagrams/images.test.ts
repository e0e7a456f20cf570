/** The images that a published chart becomes, and how they are served. */
import { hash } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createImage, createPdf } from '../../../../test/support/chartFiles';
import { createPng, setUpDiagramServer } from './support';

const { publishFile, readCurrentEdition, fetchImage, downloadImage, readPixel } = await setUpDiagramServer();
const CENTER = { x: 0.5, y: 0.5 };

async function publishEdition(content) {
  await publishFile(content);
  return readCurrentEdition();
}

test('a PDF is rendered 4,096 px high in its own colors', async () => {
  const edition = await publishEdition(createPdf());
  expect(edition).toMatchObject({ kind: 'chart', widthPx: 2669, heightPx: 4096 });
  expect(await readPixel(edition.day, { x: 0.1, y: 0.9 })).toEqual([204, 0, 0]);
});

test('a large image is reduced to 4,096 px a side, with a smaller thumbnail', async () => {
  const { day, night, thumbnail } = await publishEdition(createImage('gray', 8192, 400).png().toBuffer());
  const readWidth = async (image) => (await sharp(await downloadImage(image)).metadata()).width;
  expect(await Promise.all([day, night, thumbnail].map(readWidth))).toEqual([4096, 4096, 1152]);
});

test('a JPEG is turned upright by its EXIF orientation', async () => {
  const edition = await publishEdition(
    createImage('gray', 300, 400).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  expect(edition).toMatchObject({ widthPx: 400, heightPx: 300 });
});

test.each([
  ['grayscale PNG', () => createImage('#808080').removeAlpha().toColorspace('b-w').png()],
  ['16-bit PNG', () => createImage('#808080').toColorspace('rgb16').png()],
  ['half-transparent black PNG', () => createImage('#0000007f').png()],
])('a %s becomes the same opaque RGB', async (_name, createFile) => {
  const { day } = await publishEdition(createFile().toBuffer());
  expect(await readPixel(day, CENTER)).toEqual([128, 128, 128]);
});

test('the night image turns black into light gray', async () => {
  const { night } = await publishEdition(createPng('black'));
  expect(await readPixel(night, CENTER)).toEqual([224, 224, 224]);
});

test('the night image turns dark red into light red', async () => {
  const { night } = await publishEdition(createPng('#800000'));
  const [red, green, blue] = await readPixel(night, CENTER);
  expect(red).toBe(255);
  expect(green).toBe(blue);
  expect(green).toBeLessThan(180);
});

test('an image is served immutable at the address of its hash', async () => {
  const { day } = await publishEdition(createPng());
  const response = await fetchImage(day);
  const content = Buffer.from(await response.arrayBuffer());
  const sha256 = hash('sha256', content);
  expect(day).toEqual({
    url: `https://api.fbo.example/diagrams/${sha256}.webp`,
    sha256,
    byteCount: content.length,
  });
  expect(response.headers.get('content-type')).toBe('image/webp');
  expect(response.headers.get('cache-control')).toBe('private, max-age=31536000, immutable');
});

test('an image needs a session', async () => {
  const { day } = await publishEdition(createPng());
  expect((await fetchImage(day, 'unknown')).status).toBe(401);
});

test.each(['0'.repeat(64), 'not-a-hash'])(
  'the unknown image %s is a 404 that is not cached',
  async (name) => {
    const response = await fetchImage({ url: `https://api.fbo.example/diagrams/${name}.webp` });
    expect([response.status, response.headers.get('cache-control')]).toEqual([404, 'no-store']);
  },
);
