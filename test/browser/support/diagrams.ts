/** Finds the viewer's image, and reaches the files that the preview has saved. */
import { expect } from './fixtures';

const THUMBNAIL_SIDE_PX = 1152;

/** While the image loads, the thumbnail precedes it under the same name. */
export function getDiagramImage(page, icao) {
  return page.getByAltText(`${icao} diagram`).last();
}

export async function waitForDiagram(page, icao) {
  const getHeightPx = () => getDiagramImage(page, icao).evaluate((image) => image.naturalHeight);
  await expect.poll(getHeightPx).toBeGreaterThan(THUMBNAIL_SIDE_PX);
}

/** The SHA-256 of the file that the viewer shows. */
export async function getShownHash(page, icao) {
  await waitForDiagram(page, icao);
  return getDiagramImage(page, icao).evaluate(async (image) => {
    const digest = await crypto.subtle.digest('SHA-256', await (await fetch(image.src)).arrayBuffer());
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
  });
}

export function deleteSavedFile(page, image) {
  return page.evaluate(async (name) => {
    const documents = await (await navigator.storage.getDirectory()).getDirectoryHandle('documents');
    await (await documents.getDirectoryHandle('diagrams')).removeEntry(name);
  }, `${image.sha256}.webp`);
}

/** As iOS does when it updates an app. */
export function moveDocumentsDirectory(page) {
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const source = await (await root.getDirectoryHandle('documents')).getDirectoryHandle('diagrams');
    const moved = await root.getDirectoryHandle('moved', { create: true });
    const target = await moved.getDirectoryHandle('diagrams', { create: true });
    for (const file of await Array.fromAsync(source.values())) await file.move(target);
    await root.removeEntry('documents', { recursive: true });
    localStorage.setItem('device.documents', 'moved');
  });
}
