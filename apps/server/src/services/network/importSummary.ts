/** The text that tells the operator what an import did, or would do. */
import type { ImportOptions, ImportResult } from './importNetwork';
import type { StationContent } from './importPlan';

const FIELD_LABELS: Partial<Record<keyof StationContent, string>> = {
  hours: 'hours text',
  openingPeriods: 'opening hours',
  retired: 'back in service',
};

function formatStation({ id, name, icao }: StationContent): string {
  return `${id} (${icao}, ${name})`;
}

export function formatImportSummary(result: ImportResult, { dryRun }: ImportOptions): string {
  const { added, changed, retired, omitted, unchangedCount, ignoredInputs } = result;
  const lines = [
    ...added.map((station) => `Added    ${formatStation(station)}`),
    ...changed.map(({ station, fields }) => {
      const labels = fields.map((field) => FIELD_LABELS[field] ?? field);
      return `Changed  ${formatStation(station)}: ${labels.join(', ')}`;
    }),
    ...retired.map((station) => `Retired  ${formatStation(station)}`),
    ...omitted.map((station) => `Kept     ${formatStation(station)}: not in the files`),
    ...ignoredInputs.map((input) => `Ignored  ${input}`),
    `${added.length} added, ${changed.length} changed, ${retired.length} retired, ${unchangedCount} unchanged.`,
  ];
  if (omitted.length > 0) {
    lines.push(
      `${omitted.length} kept in service. To retire stations that the files leave out, add --retire.`,
    );
  }
  if (dryRun) lines.push('Dry run: nothing was written.');
  return lines.join('\n');
}
