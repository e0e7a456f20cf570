/** Which edition the device shows for a station. */
import { DAY_MS, SECOND_MS } from '@planeside/domain/time';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildEdition } from '../../support/diagramEditions';
import { buildStation, getTimeFromNow } from '../../support/fixtures';
import { TRANSPORTS } from '../../support/memoryClients';
import { createDiagramDevice } from './device';

const edition = buildEdition({ pin: { x: 0.3, y: 0.4 } });
const nextEdition = buildEdition({ effectiveFrom: edition.effectiveUntil, effectiveUntil: null });
const station = buildStation({ diagrams: [edition, nextEdition] });

let device;
beforeEach(async () => {
  device = await createDiagramDevice();
  await device.diagrams.saveDiagram(station);
  device.network.transport = TRANSPORTS.offline;
});

it('shows the edition in force while the next one is already saved', () => {
  expect(device.selectDiagram(station)).toEqual({ availability: 'saved', edition });
});

it('switches to the next edition on its date, after an offline restart', async () => {
  device.clock.offsetMs = 22 * DAY_MS;
  await device.restartApp();

  expect(device.selectDiagram(station)).toEqual({ availability: 'saved', edition: nextEdition });
});

it('takes corrected dates without a download', async () => {
  const corrected = { ...edition, id: 'corrected', effectiveUntil: getTimeFromNow(DAY_MS) };
  await device.diagrams.saveDiagram(buildStation({ diagrams: [corrected] }));

  expect(device.diagrams.store.getEditions('KTEB')).toMatchObject([corrected]);
});

it("trusts the server that an edition has begun when the device's clock lags", () => {
  const justPublished = buildEdition({ effectiveFrom: getTimeFromNow(0) });
  device.clock.offsetMs = -15 * SECOND_MS;
  const listing = buildStation({ diagrams: [justPublished], diagramUrl: justPublished.day.url });

  expect(device.getAvailability(listing)).toBe('superseded');
});

it("never shows the old airport's diagram after a station's ICAO code changes", () => {
  const otherEdition = buildEdition({ icao: 'KMMU' });
  const movedStation = buildStation({ icao: 'KMMU', diagrams: [otherEdition] });

  expect(device.selectDiagram(movedStation)).toEqual({ availability: 'unsaved', edition: otherEdition });
});

it('selects nothing for a station without a diagram', () => {
  expect(device.selectDiagram(buildStation())).toBeNull();
});

describe('a second station at the same airport', () => {
  it('shares the saved images and has its own pin', () => {
    const pin = { x: 0.8, y: 0.9 };
    const neighbor = buildStation({ id: 'teb-east', diagrams: [{ ...edition, pin }] });

    expect(device.selectDiagram(neighbor)).toMatchObject({ availability: 'saved', edition: { pin } });
  });

  it("never gets the first station's pin on a superseded edition", () => {
    const neighbor = buildStation({ id: 'teb-east', diagrams: [buildEdition()] });

    expect(device.selectDiagram(neighbor)).toMatchObject({
      availability: 'superseded',
      edition: { pin: null },
    });
  });
});
