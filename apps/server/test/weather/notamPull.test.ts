/** Pulling NOTAMs within the source's rate limit. */
import { DAY_MS, HOUR_MS } from '@planeside/domain/time';
import { expect, it } from 'vitest';
import { buildNotamReply } from '../../../../dev/sources/sampleNotams';
import { getTimeFromNow } from '../../../../test/support/fixtures';
import { buildNotice, setUpSources } from './support';

const sources = await setUpSources();

/** Answers a load of KTEB with `loaded`, and the changes query with `changes`. */
function supplyNotices(loaded, changes = []) {
  sources.notams.mockImplementation(({ location }) => {
    if (!location) return { body: buildNotamReply(changes) };
    return { body: buildNotamReply(location === 'KTEB' ? loaded : []) };
  });
}

function listPulls() {
  return sources.notams.mock.calls.map(([query]) => query.location ?? 'changes');
}

function pollTexts(server, stationId = 'teb') {
  return expect.poll(async () => (await server.readWeather(stationId)).notams?.map((notam) => notam.text));
}

it('loads each airport once and then asks only for changes', async () => {
  await sources.startServer();
  await expect.poll(() => listPulls().length).toBeGreaterThan(5);

  expect(listPulls().slice(0, 6)).toEqual(['EHAM', 'KTEB', 'YSSY', 'changes', 'changes', 'changes']);
});

it('leaves the interval between pulls across instances', async () => {
  const pullTimesMs = [];
  const server = await sources.startServer({ NOTAM_PULL_SECONDS: '0.2' });
  await server.startInstance();
  sources.notams.mockImplementation(() => {
    pullTimesMs.push(performance.now());
    return { body: buildNotamReply([]) };
  });
  await expect.poll(() => pullTimesMs.length).toBeGreaterThan(4);

  const gapsMs = pullTimesMs.slice(1).map((timeMs, index) => timeMs - pullTimesMs[index]);
  expect(Math.min(...gapsMs)).toBeGreaterThanOrEqual(200);
});

it('applies new and cancelled notices from the changes query', async () => {
  supplyNotices([buildNotice()]);
  const server = await sources.startServer();
  await pollTexts(server).toEqual(['TWY Q CLSD']);

  supplyNotices(
    [],
    [
      buildNotice({ cancelationDate: getTimeFromNow(-1) }),
      buildNotice({ number: '01/201', text: 'RWY 06/24 CLSD', icaoLocation: undefined }),
      buildNotice({ number: '01/202', text: 'AD AP CLSD', icaoLocation: 'KEWR', location: 'EWR' }),
    ],
  );
  await pollTexts(server).toEqual(['RWY 06/24 CLSD']);
});

it('loads again after a gap that the changes query cannot cover', async () => {
  supplyNotices([buildNotice()]);
  const server = await sources.startServer();
  await pollTexts(server).toEqual(['TWY Q CLSD']);

  supplyNotices([buildNotice({ number: 'A0200/27', text: 'TWY Z CLSD' })]);
  server.clock.offsetMs = DAY_MS + HOUR_MS;
  await pollTexts(server).toEqual(['TWY Z CLSD']);
});

it('returns null, never an empty list, when the source has been down from the start', async () => {
  sources.notams.mockReturnValue({ status: 503 });
  const server = await sources.startServer();

  await expect
    .poll(() => server.readWeather())
    .toMatchObject({ notams: null, asOf: { notams: null }, status: { notams: 'failed' } });
});

it('keeps the old notices and their time when the source goes down', async () => {
  supplyNotices([buildNotice()]);
  const server = await sources.startServer();
  await pollTexts(server).toEqual(['TWY Q CLSD']);

  sources.notams.mockReturnValue({ status: 503 });
  server.clock.offsetMs = HOUR_MS;
  await expect
    .poll(() => server.readWeather())
    .toMatchObject({
      notams: [{ text: 'TWY Q CLSD' }],
      asOf: { notams: expect.toSatisfy((time) => Date.parse(time) <= Date.now()) },
      status: { notams: 'failed' },
    });
});

it('loads the other airports when one keeps failing', async () => {
  sources.notams.mockImplementation(({ location }) =>
    location === 'EHAM' ? { status: 400 } : { body: buildNotamReply([]) },
  );
  await sources.startServer();

  await expect.poll(listPulls).toEqual(expect.arrayContaining(['KTEB', 'YSSY']));
});

it('waits as long as Retry-After asks', async () => {
  sources.notams.mockReturnValue({ status: 429, headers: { 'retry-after': '900' } });
  const server = await sources.startServer();

  const delayedQuery = `select from notam_pull_schedule where next_pull_at > now() + interval '10 minutes'`;
  await expect.poll(() => server.querySql(delayedQuery)).toHaveLength(1);
  expect(listPulls()).toHaveLength(1);
});
