/** The one test login, made through the ordinary routes, with aircraft, favorites and trips in several states. */
import type { SessionGrant } from '@planeside/domain/account';
import type { Submission } from '@planeside/domain/prearrival';
import { HOUR_MS, MINUTE_MS } from '@planeside/domain/time';
import type { Trip } from '@planeside/domain/trip';
import { createBackOfficeClient } from './backOfficeClient';
import { createHttpClient, requireSuccess, type HttpClient } from './httpClient';
import type { Stack } from './stack';

export const TEST_LOGIN = { email: 'pilot@operator.example', password: 'planeside-dev' };

const PROFILE = {
  fullName: 'Test Captain',
  phone: '+1 201 555 0100',
  company: 'Example Air',
  aircraft: [
    { tailNumber: 'N123AB', type: 'GLF6', isDefault: true },
    { tailNumber: 'N650GX', type: 'CL35' },
    { tailNumber: 'PH-JTR', type: 'C68A' },
  ],
  loyaltyPrograms: [
    {
      id: 'hotel',
      kind: 'hotel',
      programName: 'Example Hotels Club',
      memberNumber: '204418820',
      preference: 'Quiet floor',
    },
    { id: 'car', kind: 'car', programName: 'Example Cars Gold', memberNumber: 'G-771904' },
  ],
};

function getEtaIn(hours: number): string {
  const stepMs = 5 * MINUTE_MS;
  return new Date(Math.ceil((Date.now() + hours * HOUR_MS) / stepMs) * stepMs).toISOString();
}

async function createTrips(user: HttpClient, stack: Stack): Promise<void> {
  const backOffice = createBackOfficeClient(stack.apiUrl, stack.backOfficeKey);
  async function submitTrip(request: Partial<Submission>): Promise<string> {
    const defaults = { tailNumber: 'N123AB', aircraftType: 'GLF6', crew: 2, pax: 4 };
    return (await requireSuccess(user.post<Trip>('/prearrivals', { ...defaults, ...request }))).id;
  }

  const completedId = await submitTrip({ stationId: 'teb', originIcao: 'KIAD', etaUtc: getEtaIn(0.02) });
  await backOffice.reportFlightEvent(completedId, { kind: 'landed' });
  await backOffice.answerTrip(completedId, { status: 'completed' });
  await requireSuccess(user.post('/notifications/read'));

  const cancelledId = await submitTrip({ stationId: 'ams', originIcao: 'EGLF', etaUtc: getEtaIn(20) });
  await requireSuccess(user.post(`/prearrivals/${cancelledId}/cancel`));

  const confirmedId = await submitTrip({
    stationId: 'dal',
    originIcao: 'KBED',
    etaUtc: getEtaIn(3.5),
    tailNumber: 'N650GX',
    aircraftType: 'CL35',
    pax: 6,
    fuelType: 'JetA',
    fuelQty: 1200,
    fuelUnit: 'USG',
    services: ['Ground power', 'Lavatory service'],
    travel: { rooms: 2, hotelNights: 2, hotelLoyaltyId: 'hotel', carClass: 'SUV', carLoyaltyId: 'car' },
  });
  await backOffice.answerTrip(confirmedId, {
    status: 'confirmed',
    message: 'Your car will meet you on the ramp.',
  });
  await backOffice.reportFlightEvent(confirmedId, { kind: 'departed', note: 'Airborne on schedule.' });

  const changedId = await submitTrip({
    stationId: 'ams',
    originIcao: 'LSGG',
    etaUtc: getEtaIn(26),
    tailNumber: 'PH-JTR',
    aircraftType: 'C68A',
    services: ['Ground power', 'Hangar'],
  });
  await backOffice.answerTrip(changedId, {
    status: 'changed',
    message: 'The hangar is full that night, so we have kept a ramp stand for you.',
    changes: { services: ['Ground power'] },
  });

  await submitTrip({
    stationId: 'syd',
    originIcao: 'WSSL',
    etaUtc: getEtaIn(98),
    crew: 4,
    fuelType: 'JetA1',
    fuelQty: 14_000,
    fuelUnit: 'L',
  });
}

export async function createTestLoginIfMissing(stack: Stack): Promise<void> {
  const signUp = createHttpClient(stack.apiUrl).post<SessionGrant>('/auth/signup', TEST_LOGIN);
  if ((await signUp).status === 409) return;

  const user = createHttpClient(stack.apiUrl, (await requireSuccess(signUp)).token);
  await requireSuccess(user.put('/profile', { version: 1, ...PROFILE }));
  for (const stationId of ['ams', 'teb']) await requireSuccess(user.put(`/favorites/${stationId}`));
  await createTrips(user, stack);
}
