import { DAY_MS } from '@planeside/domain/time';
import { describe, expect, it } from 'vitest';
import { buildContact } from '../../../../test/support/fixtures';
import { setUpTestServer } from '../../../../test/support/serverPerFile';
import {
  listTripMail,
  postAnswer,
  skipRetryDelays,
  submitTrip,
  waitForMailRetry,
  waitForTripMail,
} from '../../../../test/support/tripSteps';

const STATION_EMAIL = 'teb.ops@fbo.example';

const server = await setUpTestServer();
const backOffice = await server.createBackOffice();
const user = await server.signUp();
await server.querySql('update users set email_verified = true');

const listHeadings = (messages) => messages.map((mail) => mail.subject.split(':')[0]);

describe('station mail', () => {
  it('goes to the service contact with Reply-To set to the user', async () => {
    expect(await waitForTripMail(server, await submitTrip(user))).toMatchObject([
      { recipients: [STATION_EMAIL], replyTo: user.email },
    ]);
  });

  it('describes the request', async () => {
    const trip = await submitTrip(user, { fuelType: 'JetA', fuelQty: 1200, fuelUnit: 'USG' });
    const [mail] = await waitForTripMail(server, trip);
    expect(mail.text).toContain('Fuel: 1,200 USG Jet A');
  });

  it("escapes the user's text in HTML", async () => {
    const [mail] = await waitForTripMail(server, await submitTrip(user, { notes: '<img src=x> & more' }));
    expect(mail.html).toContain('&lt;img src=x&gt; &amp; more');
  });

  it('lists what an amendment changed', async () => {
    const trip = await submitTrip(user);
    await user.patch(`/prearrivals/${trip.id}`, { changeId: 'a', version: 1, pax: 9 });
    const [, amendmentMail] = await waitForTripMail(server, trip);
    expect(amendmentMail.text).toContain('Passengers: 9 (was 4)');
  });

  it('follows in order after an outage', async () => {
    server.mail.setAvailable(false);
    const trip = await submitTrip(user);
    await waitForMailRetry(server, trip);
    server.mail.setAvailable(true);
    await user.post(`/prearrivals/${trip.id}/cancel`);

    expect(listHeadings(await waitForTripMail(server, trip))).toEqual([
      'Pre-arrival request',
      'Cancelled request',
    ]);
  });

  it('reaches the corrected address after a permanent refusal', async () => {
    server.mail.refusalCodeByAddress.set('ams.ops@fbo.example', 550);
    const trip = await submitTrip(user, { stationId: 'ams' });
    await waitForMailRetry(server, trip);

    const contacts = [buildContact({ email: 'corrected@fbo.example' })];
    await server.querySql(`update stations set contacts = $1 where id = 'ams'`, [JSON.stringify(contacts)]);
    await skipRetryDelays(server);

    expect(await waitForTripMail(server, trip)).toMatchObject([{ recipients: ['corrected@fbo.example'] }]);
  });

  it('that is refused is given up once the trip is past', async () => {
    server.mail.refusalCodeByAddress.set(STATION_EMAIL, 550);
    const trip = await submitTrip(user);
    await waitForMailRetry(server, trip);

    server.clock.offsetMs = 2 * DAY_MS;
    await skipRetryDelays(server);

    expect(await waitForTripMail(server, trip)).toEqual([]);
  });

  it('that is refused is logged by station and SMTP code, without the address', async () => {
    server.mail.refusalCodeByAddress.set('syd.ops@fbo.example', 553);
    const trip = await submitTrip(user, { stationId: 'syd' });
    await waitForMailRetry(server, trip);

    const logLine = server.logLines.find((line) => line.includes(trip.id));
    expect(JSON.parse(logLine)).toMatchObject({
      stationId: 'syd',
      err: { message: expect.stringContaining('553') },
    });
    expect(logLine).not.toContain('fbo.example');
  });
});

describe("a station's answer", () => {
  it('is mailed to a confirmed address with Reply-To set to the station', async () => {
    const trip = await submitTrip(user);
    await postAnswer(backOffice, trip, { message: 'Stand 4' });
    expect(await waitForTripMail(server, trip)).toContainEqual(
      expect.objectContaining({
        recipients: [user.email],
        replyTo: STATION_EMAIL,
        text: expect.stringContaining('Stand 4'),
      }),
    );
  });

  it('is not mailed to an unconfirmed address', async () => {
    const trip = await submitTrip(await server.signUp());
    await postAnswer(backOffice, trip);
    expect(await waitForTripMail(server, trip)).toMatchObject([{ recipients: [STATION_EMAIL] }]);
  });

  it('is not retried after a permanent refusal', async () => {
    server.mail.refusalCodeByAddress.set(user.email, 550);
    const trip = await submitTrip(user);
    await postAnswer(backOffice, trip);
    expect(await waitForTripMail(server, trip)).toMatchObject([{ recipients: [STATION_EMAIL] }]);
  });

  it('follows after a temporary refusal', async () => {
    server.mail.refusalCodeByAddress.set(user.email, 452);
    const trip = await submitTrip(user);
    await postAnswer(backOffice, trip);
    await waitForMailRetry(server, trip);

    server.mail.refusalCodeByAddress.clear();
    await skipRetryDelays(server);

    expect(listHeadings(await waitForTripMail(server, trip))).toContain('Confirmed by the station');
  });

  it.each([452, 550])("refused with %i does not hold up the station's mail", async (responseCode) => {
    server.mail.refusalCodeByAddress.set(user.email, responseCode);
    const trip = await submitTrip(user);
    await postAnswer(backOffice, trip);
    await user.post(`/prearrivals/${trip.id}/cancel`);

    await expect
      .poll(() => listHeadings(listTripMail(server, trip)))
      .toEqual(['Pre-arrival request', 'Cancelled request']);
  });
});
