/** What the diagram cache keeps on the device, whatever happens to a download or a file. */
import { DAY_MS } from '@planeside/domain/time';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildEdition, listImageFileNames } from '../../support/diagramEditions';
import { buildStation, getTimeFromNow } from '../../support/fixtures';
import { TRANSPORTS } from '../../support/memoryClients';
import { buildChartedStation, createDiagramDevice } from './device';

const edition = buildEdition({ pin: { x: 0.3, y: 0.4 } });
const station = buildStation({ diagrams: [edition] });
const newEdition = buildEdition({ effectiveFrom: getTimeFromNow(-DAY_MS) });
const updatedStation = buildStation({ diagrams: [newEdition] });
const dayFileName = `${edition.day.sha256}.webp`;

let device;
beforeEach(async () => {
  device = await createDiagramDevice();
  await device.diagrams.saveDiagram(station);
});

it.each(['day', 'night'])(
  'finds the %s image offline after the documents directory moves',
  async (variant) => {
    device.disk.documentsPath = '/moved';
    device.network.transport = TRANSPORTS.offline;
    await device.restartApp();

    const image = device.selectDiagram(station).edition[variant];
    expect(await device.diagrams.store.findImageUri(image)).toBe(
      `file:///moved/${edition[variant].sha256}.webp`,
    );
  },
);

it('reports an unsaved airport as offline and selects no other diagram for it', async () => {
  const sydney = buildChartedStation('YSSY');
  device.network.transport = TRANSPORTS.offline;

  expect(await device.diagrams.saveDiagram(sydney)).toBe('offline');
  expect(device.selectDiagram(sydney)).toEqual({ availability: 'unsaved', edition: sydney.diagrams[0] });
});

it("replaces the old edition's files with the new edition's", async () => {
  await device.diagrams.saveDiagram(updatedStation);

  expect(device.listFileNames()).toEqual(listImageFileNames(newEdition));
});

describe.each([
  ['is cut', 'failed', () => (device.network.transport = async (deliver) => deliver().slice(0, 10))],
  ['is corrupted', 'failed', () => (device.network.transport = async (deliver) => deliver().fill(0, 0, 1))],
  ['is a sign-in page', 'failed', () => (device.network.transport = async () => Buffer.from('<html>'))],
  ['loses its connection', 'offline', () => (device.network.transport = TRANSPORTS.responseLost)],
  ['meets a full disk', 'storage', () => (device.disk.isFull = true)],
])("when a new edition's download %s", (_fault, expectedFailure, injectFault) => {
  let failure;
  beforeEach(async () => {
    injectFault();
    failure = await device.diagrams.saveDiagram(updatedStation);
  });

  it('names the failure', () => {
    expect(failure).toBe(expectedFailure);
  });

  it('keeps the saved files and no others', () => {
    expect(device.listFileNames()).toEqual(listImageFileNames(edition));
  });

  it('shows the saved edition as superseded', () => {
    expect(device.selectDiagram(updatedStation)).toMatchObject({ availability: 'superseded', edition });
  });
});

it('does not overwrite a file that the saved edition shares with a new one', async () => {
  device.disk.isFull = true;
  await device.diagrams.saveDiagram(buildStation({ diagrams: [{ ...newEdition, day: edition.day }] }));

  expect(device.disk.files.get(dayFileName)).toHaveLength(edition.day.byteCount);
});

describe('a lost file', () => {
  it('no longer counts as saved after a restart', async () => {
    device.disk.files.delete(dayFileName);
    await device.restartApp();

    expect(device.getAvailability(station)).toBe('unsaved');
  });

  it('is fetched again by the next sync', async () => {
    device.disk.files.delete(dayFileName);
    await device.restartApp();
    await device.diagrams.syncDiagrams([station], []);

    expect(device.listFileNames()).toEqual(listImageFileNames(edition));
  });

  it('is detected on opening when it is truncated', async () => {
    device.disk.files.set(dayFileName, new Uint8Array(1));

    expect(await device.diagrams.store.findImageUri(edition.day)).toBeNull();
    expect(device.getAvailability(station)).toBe('unsaved');
  });

  it('is detected by its hash when it has the expected size', async () => {
    device.disk.files.set(dayFileName, new Uint8Array(edition.day.byteCount));
    await device.diagrams.store.verifyImage(edition.day);

    expect(device.getAvailability(station)).toBe('unsaved');
  });
});

it('keeps an intact file that failed to display', async () => {
  await device.diagrams.store.verifyImage(edition.day);

  expect(device.getAvailability(station)).toBe('saved');
});

it('deletes a file that a kill left without a record', async () => {
  device.disk.files.set(`${newEdition.day.sha256}.webp`, new Uint8Array(1));
  await device.restartApp();

  expect(device.listFileNames()).toEqual(listImageFileNames(edition));
});

describe('the next user of the device', () => {
  it.each(['clearCachedData', 'clearAllData'])('finds no record or file after %s', async (methodName) => {
    device.account.close();
    await device.account[methodName]();

    expect(await device.database.getAllAsync('select * from diagrams')).toEqual([]);
    expect(device.listFileNames()).toEqual([]);
  });

  it('finds nothing of a download that ends after sign-out', async () => {
    const releaseResponses = device.holdResponses();
    const saving = device.diagrams.saveDiagram(updatedStation);
    device.account.close();
    await device.account.clearCachedData();
    releaseResponses();
    await saving;

    expect(device.listFileNames()).toEqual([]);
  });

  it('finds nothing of a user who never signed out', async () => {
    await device.signInAsNewUser();

    expect(device.getAvailability(station)).toBe('unsaved');
    expect(device.listFileNames()).toEqual([]);
  });
});
