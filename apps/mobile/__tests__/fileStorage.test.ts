/** The phone's file storage, against the in-memory file system that expo-file-system publishes for Jest. */
import { randomUUID } from 'node:crypto';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileStorage } from '../src/platform/device/fileStorage';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);

let directory;
beforeEach(() => {
  directory = fileStorage.openDirectory(randomUUID());
});

it('lists nothing before the first write', async () => {
  expect(await directory.listNames()).toEqual([]);
});

it('finds a written file in the documents directory', async () => {
  await directory.writeFile('day.webp', BYTES);

  expect(await directory.findFile('day.webp')).toEqual({
    uri: expect.stringMatching(/\/document\/.+\/day\.webp$/),
    byteCount: 3,
  });
});

it('deletes a file, and ignores one that is already gone', async () => {
  await directory.writeFile('day.webp', BYTES);
  await directory.writeFile('night.webp', BYTES);
  await directory.deleteFile('day.webp');
  await directory.deleteFile('day.webp');

  expect(await directory.listNames()).toEqual(['night.webp']);
});

it('shares a renamed copy, also for a second time', async () => {
  const copy = { name: 'KTEB.webp', mimeType: 'image/webp' };
  await directory.writeFile('day.webp', BYTES);
  await directory.shareFile('day.webp', copy);
  await directory.shareFile('day.webp', copy);

  const sharedFile = new File(shareAsync.mock.lastCall[0]);
  expect(sharedFile.name).toBe('KTEB.webp');
  expect(await sharedFile.bytes()).toEqual(BYTES);
});
