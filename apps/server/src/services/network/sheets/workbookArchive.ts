/** Checks a workbook's ZIP archive against the limits, and prepares it for the reader. */
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { BYTES_PER_MB } from './sheet';

const MAX_FILE_SIZE_MB = 25;
const MAX_UNPACKED_SIZE_MB = 200;
const MAX_CELL_COUNT = 20_000_000;

export class WorkbookLimitError extends Error {
  override readonly name = 'WorkbookLimitError';
}

export function checkWorkbookSize(byteCount: number): void {
  if (byteCount > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    throw new WorkbookLimitError(`The workbook is over the limit of ${MAX_FILE_SIZE_MB} MB.`);
  }
}

/** A is 1, Z is 26 and AA is 27. */
function toColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** The reader pads a sheet to a rectangle, so one stray value in a far corner costs as much as a full sheet. */
function countSpannedCells(sheetXml: string): number {
  let columnCount = 0;
  let rowCount = 0;
  // A cell that holds only a format closes its own tag, and the reader drops it.
  for (const [, letters = '', rowNumber] of sheetXml.matchAll(/ r="([A-Z]+)(\d+)"[^<>/]{0,200}>/g)) {
    columnCount = Math.max(columnCount, toColumnNumber(letters));
    rowCount = Math.max(rowCount, Number(rowNumber));
  }
  return columnCount * rowCount;
}

function unpackArchive(bytes: Uint8Array) {
  let unpackedByteCount = 0;
  return unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      unpackedByteCount += originalSize;
      if (unpackedByteCount > MAX_UNPACKED_SIZE_MB * BYTES_PER_MB) {
        throw new WorkbookLimitError(
          `The workbook is over the limit of ${MAX_UNPACKED_SIZE_MB} MB unpacked.`,
        );
      }
      return /\.(xml|rels)$/.test(name);
    },
  });
}

export function prepareWorkbook(bytes: Uint8Array): Buffer {
  const entries = unpackArchive(bytes);
  let cellCount = 0;
  for (const [name, content] of Object.entries(entries)) {
    if (!name.startsWith('xl/worksheets/')) continue;
    const sheetXml = strFromU8(content);
    cellCount += countSpannedCells(sheetXml);
    // The reader takes a formula error for an empty cell. Typed as text, it is reported like one in a CSV file.
    entries[name] = strToU8(sheetXml.replace(/ t="e"(?=[^<>]{0,200}>)/g, ' t="str"'));
  }
  if (cellCount > MAX_CELL_COUNT) {
    throw new WorkbookLimitError(
      `The workbook is over the limit of ${MAX_CELL_COUNT} cells. Delete stray values far below or beside a table.`,
    );
  }
  return Buffer.from(zipSync(entries, { level: 0 }));
}
