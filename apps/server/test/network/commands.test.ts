/** `admin import` and `admin export`, run as the operator runs them. */
import { execFile } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../../test/support/serverPerFile';
import { importNetwork } from '../../src/services/network/importNetwork';
import { createTestDirectory, editEveryFile, editFile, writeNetwork } from './networkFiles';

const ADMIN_ENTRY_PATH = fileURLToPath(new URL('../../src/admin/main.ts', import.meta.url));
const server = await setUpTestServer({ network: [] });
const user = await server.signUp();

function runAdmin(...commandArguments) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', ADMIN_ENTRY_PATH, ...commandArguments], {
    env: { ...process.env, DATABASE_URL: server.databaseUrl },
  });
}

beforeEach(async () => {
  await importNetwork(server.context.database, await writeNetwork());
});

describe('admin import', () => {
  it('prints what a dry run would add, change and retire', async () => {
    const directory = await writeNetwork(
      editEveryFile((text) => text.replace(/^007/gm, 'zrh').replace('119.500', '125.1')),
    );

    const { stdout } = await runAdmin('import', directory, '--dry-run', '--retire');

    expect(stdout.trimEnd().split('\n')).toEqual([
      'Added    zrh (LSZH, Zürich)',
      'Changed  teb (KTEB, Teterboro): frequencies',
      'Retired  007 (LSZH, Zürich)',
      '1 added, 1 changed, 1 retired, 0 unchanged.',
      'Dry run: nothing was written.',
    ]);
  });

  it('draws the missing runway diagrams after the summary', async () => {
    const { stdout } = await runAdmin('import', await writeNetwork());

    expect(stdout).toContain('2 unchanged.\nRunway diagrams: 1 of 1 drawn.');
    await expect.poll(async () => (await user.get('/stations/teb')).body.diagrams).toHaveLength(1);
  });

  it('exits with status 1 and the problems, without a stack trace', async () => {
    const directory = await writeNetwork(editFile('frequencies.csv', '119.500', '113.2'));

    await expect(runAdmin('import', directory)).rejects.toMatchObject({
      code: 1,
      stderr:
        'frequencies.csv, row 2, column mhz: Found "113.2". Use a frequency from 118.000 to 136.975 MHz.\n' +
        'Found 1 problem. Nothing was imported.\n',
    });
  });

  it('names a path that does not exist', async () => {
    const missingPath = path.join(await createTestDirectory(), 'missing');

    await expect(runAdmin('import', missingPath)).rejects.toMatchObject({
      stderr: `Cannot read ${missingPath}: no such file or directory.\n`,
    });
  });
});

describe('admin export', () => {
  it('prints how many stations it wrote', async () => {
    const outputDirectory = await createTestDirectory();

    const { stdout } = await runAdmin('export', outputDirectory);

    expect(stdout).toBe(`Exported 2 stations to ${outputDirectory}.\n`);
  });
});
