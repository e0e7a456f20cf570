/** Builds diagram editions whose images the in-memory server can serve. */
import { createHash, randomUUID } from 'node:crypto';
import { DAY_MS } from '@planeside/domain/time';
import { getTimeFromNow } from './fixtures';

/** Every image built here, by hash. Pass it to `createMemoryServer`. */
export const diagramImages = new Map();

function buildImage() {
  const bytes = Buffer.from(randomUUID());
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  diagramImages.set(sha256, bytes);
  return { url: `https://api.fbo.example/diagrams/${sha256}.webp`, sha256, byteCount: bytes.length };
}

export function buildEdition(overrides = {}) {
  return {
    id: randomUUID(),
    icao: 'KTEB',
    kind: 'chart',
    effectiveFrom: getTimeFromNow(-7 * DAY_MS),
    effectiveUntil: getTimeFromNow(21 * DAY_MS),
    credit: 'FAA',
    widthPx: 2669,
    heightPx: 4096,
    pin: null,
    day: buildImage(),
    night: buildImage(),
    thumbnail: buildImage(),
    ...overrides,
  };
}

/** The sorted names under which the device stores the images of `editions`. */
export function listImageFileNames(...editions) {
  return editions
    .flatMap(({ day, night, thumbnail }) => [day, night, thumbnail])
    .map((image) => `${image.sha256}.webp`)
    .sort();
}
