import {t} from 'i18next';
import {
  ImportError,
  type ImportProblem,
} from '../../services/csv/import/import-error';
import type {ParsedLog} from '../../services/csv/import/parse-log';
import {getErrorMessage} from '../../services/errors';

function describeProblem({reason, ...details}: ImportProblem): string {
  return t(`importLog.problems.${reason}.cause`, details);
}

/** Names the cause and the fix. */
export function describeImportFailure(error: unknown): string {
  if (!(error instanceof ImportError)) {
    return t('importLog.readFailure', {detail: getErrorMessage(error)});
  }
  const {problem} = error;
  return `${describeProblem(problem)} ${t(`importLog.problems.${problem.reason}.fix`)}`;
}

/** Describes each way in which the log differs from its file. */
export function describeImportWarnings({
  skippedLines,
  recordingCount,
}: ParsedLog): string[] {
  const warnings: string[] = [];
  if (skippedLines.length > 0) {
    warnings.push(
      t('importLog.skippedLines', {
        count: skippedLines.length,
        cause: describeProblem(skippedLines[0]),
      }),
    );
  }
  if (recordingCount > 1) {
    warnings.push(t('importLog.joinedRecordings', {recordingCount}));
  }
  return warnings;
}
