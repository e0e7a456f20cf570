/** The problems found in an import's files, collected so that one run reports all of them. */
import { OperatorError } from '../../core/operatorError';

interface Problem {
  /** A file name, or a workbook's file name and sheet. */
  source: string;
  /** As a spreadsheet numbers it: from 1, counting title and empty rows. */
  rowNumber?: number;
  column?: string;
  message: string;
}

export type ProblemLog = ReturnType<typeof createProblemLog>;

const MAX_PROBLEM_COUNT = 10_000;
const MAX_QUOTED_LENGTH = 60;

/** Shortens `text` and escapes its control characters, so that a problem stays on one line. */
export function quoteText(text: string): string {
  return JSON.stringify(text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text);
}

function formatProblem({ source, rowNumber, column, message }: Problem): string {
  const location = [source, rowNumber && `row ${rowNumber}`, column && `column ${column}`];
  return `${location.filter(Boolean).join(', ')}: ${message}`;
}

export class InvalidNetworkError extends OperatorError {
  constructor(readonly problems: readonly Problem[]) {
    const count = problems.length === 1 ? '1 problem' : `${problems.length} problems`;
    const outcome = problems.length < MAX_PROBLEM_COUNT ? `Found ${count}` : `Stopped after ${count}`;
    super([...problems.map(formatProblem), `${outcome}. Nothing was imported.`].join('\n'));
  }
}

export function createProblemLog() {
  const problems: Problem[] = [];

  function throwIfAny(): void {
    if (problems.length > 0) throw new InvalidNetworkError(problems);
  }

  function addProblem(problem: Problem): void {
    problems.push(problem);
    if (problems.length >= MAX_PROBLEM_COUNT) throwIfAny();
  }

  return { addProblem, throwIfAny };
}
