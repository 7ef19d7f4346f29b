export const MAX_FILE_SIZE_MB = 50;
export const MAX_CHANNEL_COUNT = 500;

export type ProblemReason =
  | 'fileTooLarge'
  | 'tooManyChannels'
  | 'notText'
  | 'noTable'
  | 'noSamples'
  | 'tooShort'
  | 'headerChanged'
  | 'dateChanged'
  | 'unclosedQuote'
  | 'cellCount'
  | 'invalidTime'
  | 'timeOrder'
  | 'invalidNumber'
  | 'ambiguousNumber';

/** Why a file is refused or a line is skipped. */
export interface ImportProblem {
  reason: ProblemReason;
  lineNumber?: number;
  value?: string;
  limit?: number;
}

export class ImportError extends Error {
  constructor(readonly problem: ImportProblem) {
    super(`Cannot import the file: ${JSON.stringify(problem)}`);
  }
}
