/** What an export writes, and that it imports again unchanged. */
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../../test/support/serverPerFile';
import { exportNetwork } from '../../src/services/network/exportNetwork';
import { importNetwork } from '../../src/services/network/importNetwork';
import {
  CLEAN_FILES,
  createTestDirectory,
  editEveryFile,
  editFile,
  parseRows,
  writeNetwork,
} from './networkFiles';

const { database } = (await setUpTestServer({ network: [] })).context;

async function importAndExport(overrides = {}) {
  await importNetwork(database, await writeNetwork(overrides), { retire: true });
  const outputDirectory = path.join(await createTestDirectory(), 'export');
  await exportNetwork(database, outputDirectory);
  return outputDirectory;
}

function editNotes(notes) {
  return editFile('stations.csv', 'Slots required', Papa.unparse([[notes]]));
}

async function readAllCells(directory) {
  const fileNames = await readdir(directory);
  const texts = await Promise.all(fileNames.map((name) => readFile(path.join(directory, name), 'utf8')));
  return texts.flatMap((text) => parseRows(text).flat());
}

describe('exporting', () => {
  it('round-trips any notes', async () => {
    const notesArbitrary = fc.string({ unit: fc.constantFrom(...`'"=+-@＝,;\t\n aü東`), maxLength: 6 });

    await fc.assert(
      fc.asyncProperty(notesArbitrary, async (notes) => {
        const outputDirectory = await importAndExport(editNotes(notes));

        expect(await importNetwork(database, outputDirectory)).toMatchObject({
          changed: [],
          unchangedCount: 2,
        });
      }),
      { seed: 10, numRuns: 60 },
    );
  });

  it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '=1+1\nsecond line'])(
    'writes no formula for %j',
    async (notes) => {
      const cells = await readAllCells(await importAndExport(editNotes(notes)));

      expect(cells).toContain(`'${notes}`);
      expect(cells.filter((cell) => /^[=+\-@]/.test(cell) && !/^-[\d.]+$/.test(cell))).toEqual([]);
    },
  );

  it('keeps a negative coordinate a number', async () => {
    expect(await readAllCells(await importAndExport())).toContain('-74.0665');
  });

  it('omits retired stations', async () => {
    await importAndExport();
    const outputDirectory = await importAndExport(editEveryFile((text) => text.replace(/\nteb,.*/g, '')));

    expect(await importNetwork(database, outputDirectory)).toMatchObject({ changed: [], unchangedCount: 1 });
  });

  it("refuses to overwrite the operator's own files", async () => {
    const directory = await writeNetwork();

    await expect(exportNetwork(database, directory)).rejects.toThrow('already exists');

    expect(await readFile(path.join(directory, 'stations.csv'), 'utf8')).toBe(CLEAN_FILES['stations.csv']);
  });
});
