/** Reading the network from one .xlsx workbook. */
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { readNetwork } from '../../src/services/network/readNetwork';
import { CLEAN_FILES, createTestDirectory, editFile, parseRows, readStations } from './networkFiles';

/** Gives a cell the type that a spreadsheet infers when `text` is typed into it. */
function toTypedCell(text) {
  if (/^-?[\d.]+$/.test(text)) return Number(text);
  if (text === '24/7') return { value: new Date('2027-07-24'), format: 'd/m' };
  const [, hour, minute] = /^(\d\d):(\d\d)$/.exec(text) ?? [];
  if (hour) return { value: Number(hour) / 24 + Number(minute) / 1440, format: 'hh:mm' };
  return text || null;
}

async function writeWorkbook(overrides = {}) {
  const filePath = path.join(await createTestDirectory(), 'Network.XLSX');
  const sheets = Object.entries({ ...CLEAN_FILES, ...overrides }).map(([fileName, text]) => ({
    sheet: path.parse(fileName).name.toUpperCase(),
    data: parseRows(text).map((row) => row.map(toTypedCell)),
  }));
  await writeXlsxFile(sheets).toFile(filePath);
  return filePath;
}

async function editFirstSheetXml(filePath, searchValue, replacement) {
  const entries = unzipSync(await readFile(filePath));
  const entryName = 'xl/worksheets/sheet1.xml';
  entries[entryName] = strToU8(strFromU8(entries[entryName]).replace(searchValue, replacement));
  await writeFile(filePath, zipSync(entries));
}

describe('a workbook', () => {
  it('gives the same stations as CSV files, though its numbers and times are typed', async () => {
    const [teterboro, zurich] = await readStations();

    const { stations } = await readNetwork(await writeWorkbook());

    expect(stations).toEqual([teterboro, { ...zurich, id: '7' }]);
  });

  it('reports a problem by sheet, row and column', async () => {
    const filePath = await writeWorkbook({
      'frequencies.csv': ',\nRadio\nstationId,name,mhz\n,\nteb,Tower,99',
    });

    await expect(readNetwork(filePath)).rejects.toThrow('Network.XLSX, sheet FREQUENCIES, row 5, column mhz');
  });

  it('refuses text that the spreadsheet turned into a date', async () => {
    const filePath = await writeWorkbook(editFile('stations.csv', '24 hours', '24/7'));

    await expect(readNetwork(filePath)).rejects.toThrow(/row 2, column hours: .* made this a date/);
  });

  it('refuses a formula error in an optional cell', async () => {
    const filePath = await writeWorkbook();
    await editFirstSheetXml(filePath, /<c r="L3".*?<\/c>/, '<c r="L3" t="e"><f>-Slots</f><v>#NAME?</v></c>');

    await expect(readNetwork(filePath)).rejects.toThrow('row 3, column notes: Found "#NAME?"');
  });

  it('refuses a stray value in the last cell of a sheet', async () => {
    const filePath = await writeWorkbook();
    await editFirstSheetXml(
      filePath,
      '</sheetData>',
      '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>$&',
    );

    await expect(readNetwork(filePath)).rejects.toThrow('Delete stray values');
  });

  it('refuses a file that is not a workbook', async () => {
    const filePath = path.join(await createTestDirectory(), 'network.xlsx');
    await writeFile(filePath, CLEAN_FILES['stations.csv']);

    await expect(readNetwork(filePath)).rejects.toThrow('Save it as .xlsx');
  });
});
