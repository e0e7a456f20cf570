/** `admin diagram`, from its arguments to its output. */
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Command } from 'commander';
import { afterAll, expect, test, vi } from 'vitest';
import { registerDiagramCommand } from '../../src/admin/diagramCommand';
import { createPng, setUpDiagramServer } from './support';

const { server, addStation, readCurrentEdition } = await setUpDiagramServer();
const directory = await mkdtemp(path.join(tmpdir(), 'planeside-'));
const chartPath = path.join(directory, 'chart.png');
await writeFile(chartPath, await createPng());
afterAll(() => rm(directory, { recursive: true }));

vi.stubEnv('DATABASE_URL', server.databaseUrl);
const log = vi.spyOn(console, 'log').mockReturnValue();

function runCommand(...commandArguments) {
  const program = new Command();
  registerDiagramCommand(program);
  return program.parseAsync(['diagram', ...commandArguments], { from: 'user' });
}

test('it publishes with the given dates and credit, and says so', async () => {
  await runCommand(
    'kteb',
    chartPath,
    '--from',
    '2022-01-27T09:01Z',
    '--until',
    '2022-02-24',
    '--credit',
    'FAA',
  );
  expect(await readCurrentEdition()).toMatchObject({
    effectiveFrom: '2022-01-27T09:01:00.000Z',
    credit: 'FAA',
  });
  expect(log.mock.lastCall[0]).toContain(
    'Published the KTEB chart, effective 27 Jan 2022 09:01Z until 24 Feb 2022 00:00Z.',
  );
});

test('--pin can be repeated', async () => {
  await addStation({ id: 'teb-east' });
  await runCommand('--pin', 'teb:0.1,0.2', '--pin', 'teb-east:0.3,0.4', 'KTEB', chartPath);
  expect(log.mock.lastCall[0]).toContain('Pins: teb, teb-east');
});

test('an unknown airport is refused', async () => {
  await expect(runCommand('ZZZZ', chartPath)).rejects.toThrow('No station is at the airport "ZZZZ"');
});

test('a missing file is refused', async () => {
  await expect(runCommand('KTEB', path.join(directory, 'missing.pdf'))).rejects.toThrow('Cannot read');
});

test('a file over 25 MB is refused', async () => {
  const largePath = path.join(directory, 'large.png');
  await writeFile(largePath, Buffer.concat([await createPng()], 25_000_001));
  await expect(runCommand('KTEB', largePath)).rejects.toThrow('limit of 25 MB');
});
