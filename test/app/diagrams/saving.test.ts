/** When the diagram cache saves: for a reason, after a removal, after a failure, and in bulk. */
import { HOUR_MS } from '@planeside/domain/time';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildEdition } from '../../support/diagramEditions';
import { buildStation } from '../../support/fixtures';
import { TRANSPORTS } from '../../support/memoryClients';
import { buildChartedStation, createDiagramDevice } from './device';

const stations = ['EHAM', 'KTEB', 'YSSY'].map(buildChartedStation);
const [amsterdam, teterboro] = stations;
const favorite = { id: 'favorite:kteb', icao: 'KTEB' };

let device;
beforeEach(async () => {
  device = await createDiagramDevice();
});

it('saves only the airports that have a reason', async () => {
  await device.diagrams.syncDiagrams(stations, [favorite]);

  expect(stations.map(device.getAvailability)).toEqual(['unsaved', 'saved', 'unsaved']);
});

it('keeps a viewed diagram current without a reason', async () => {
  await device.diagrams.saveDiagram(amsterdam);
  const updatedStation = buildChartedStation('EHAM');
  await device.diagrams.syncDiagrams([updatedStation], []);

  expect(device.getAvailability(updatedStation)).toBe('saved');
});

it('downloads each image once for simultaneous saves', async () => {
  await Promise.all([device.diagrams.saveDiagram(teterboro), device.diagrams.saveDiagram(teterboro)]);

  expect(device.network.transport).toHaveBeenCalledTimes(3);
});

it('retries at the next sync after a lost connection', async () => {
  device.network.transport = TRANSPORTS.offline;
  await device.diagrams.syncDiagrams(stations, [favorite]);
  device.network.transport = TRANSPORTS.online;
  await device.diagrams.syncDiagrams(stations, [favorite]);

  expect(device.getAvailability(teterboro)).toBe('saved');
});

it.each([
  [0, 'unsaved'],
  [HOUR_MS, 'saved'],
])('a sync %i ms after a full disk leaves the diagram %s', async (delayMs, expectedAvailability) => {
  device.disk.isFull = true;
  await device.diagrams.syncDiagrams(stations, [favorite]);
  device.disk.isFull = false;
  device.clock.offsetMs = delayMs;
  await device.diagrams.syncDiagrams(stations, [favorite]);

  expect(device.getAvailability(teterboro)).toBe(expectedAvailability);
});

it('discards a download whose diagram is removed meanwhile', async () => {
  const releaseResponses = device.holdResponses();
  const saving = device.diagrams.saveDiagram(teterboro);
  await device.diagrams.removeDiagrams(['KTEB'], []);
  releaseResponses();
  await saving;

  expect(device.listFileNames()).toEqual([]);
});

describe("a favorite's removed diagram", () => {
  beforeEach(async () => {
    await device.diagrams.syncDiagrams(stations, [favorite]);
    await device.diagrams.removeDiagrams(['KTEB'], [favorite]);
  });

  it('stays removed after a restart and a sync', async () => {
    await device.restartApp();
    await device.diagrams.syncDiagrams(stations, [favorite]);

    expect(device.listFileNames()).toEqual([]);
  });

  it('returns for a new trip', async () => {
    await device.diagrams.syncDiagrams(stations, [favorite, { id: 'trip:1', icao: 'KTEB' }]);

    expect(device.getAvailability(teterboro)).toBe('saved');
  });

  it('returns when the station is starred again', async () => {
    await device.diagrams.syncDiagrams(stations, []);
    await device.diagrams.syncDiagrams(stations, [favorite]);

    expect(device.getAvailability(teterboro)).toBe('saved');
  });

  it('returns when it is viewed', async () => {
    await device.diagrams.saveDiagram(teterboro);

    expect(device.getAvailability(teterboro)).toBe('saved');
  });
});

describe('Save all', () => {
  it('reports its progress airport by airport', async () => {
    const completedCounts = [];
    device.diagrams.progress.subscribe((progress) => completedCounts.push(progress?.completedCount));
    await device.diagrams.saveAll(stations);

    expect(completedCounts).toEqual([0, 1, 2, undefined]);
  });

  it('keeps what it saved before it was cancelled', async () => {
    device.network.transport = async (deliver) => {
      if (device.diagrams.progress.getState()?.icao === 'KTEB')
        await Promise.resolve().then(device.diagrams.cancelSaveAll);
      return deliver();
    };
    await device.diagrams.saveAll(stations);

    expect(stations.map(device.getAvailability)).toEqual(['saved', 'unsaved', 'unsaved']);
  });

  it('continues past an image that the server no longer has', async () => {
    const day = { url: '', sha256: '0'.repeat(64), byteCount: 1 };
    const brokenStation = buildStation({ diagrams: [buildEdition({ day })] });

    expect(await device.diagrams.saveAll([brokenStation, amsterdam])).toBe('failed');
    expect(device.getAvailability(amsterdam)).toBe('saved');
  });

  it('stops at a full disk', async () => {
    device.disk.isFull = true;

    expect(await device.diagrams.saveAll(stations)).toBe('storage');
    expect(device.network.transport).toHaveBeenCalledTimes(3);
  });
});
