import { CommandError } from '../command-error';

export interface FileProblem {
  /** The 1-based line on which the row starts. */
  line: number;
  /** The column's name. Undefined for a problem with the whole row. */
  column?: string;
  message: string;
}

function formatProblem({ line, column, message }: FileProblem): string {
  return column ? `line ${line}, column ${column}: ${message}` : `line ${line}: ${message}`;
}

export class InvalidFileError extends CommandError {
  constructor(problems: FileProblem[]) {
    const lines = problems.toSorted((first, second) => first.line - second.line).map(formatProblem);
    const summary = problems.length === 1 ? '1 error' : `${problems.length} errors`;
    super([...lines, `${summary}. Nothing was imported.`].join('\n'));
  }
}
