/** Downloads a diagram image into memory and verifies its hash. */
import type { StationApi } from '@planeside/domain/api';
import type { DiagramImage } from '@planeside/domain/diagram';
import type { FileStorage } from '../../platform/fileStorage';

export interface DownloadedImage {
  image: DiagramImage;
  bytes: Uint8Array<ArrayBuffer>;
}

/** The image was cut short or altered in transit. */
export class HashMismatchError extends Error {
  override readonly name = 'HashMismatchError';
}

export async function hasExpectedHash(
  files: FileStorage,
  image: DiagramImage,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<boolean> {
  const digest = new Uint8Array(await files.computeSha256(bytes));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('') === image.sha256;
}

/** Requests by hash and ignores `image.url`, so the session token goes only to the app's own API. */
export async function downloadImage(
  { api, files }: { api: StationApi; files: FileStorage },
  image: DiagramImage,
  signal: AbortSignal,
): Promise<DownloadedImage> {
  const bytes = await api.fetchDiagramImage(image.sha256, signal);
  if (await hasExpectedHash(files, image, bytes)) return { image, bytes };
  throw new HashMismatchError('downloaded diagram image does not match its sha256');
}
