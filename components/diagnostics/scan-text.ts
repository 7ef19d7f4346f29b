import {t} from 'i18next';
import {
  findSourcesByStatus,
  isScanComplete,
  listDistinctCodes,
} from '../../models/diagnostics/scan-codes';
import type {EcuReport, FreezeFrame} from '../../models/dtc-scan';
import {getPidDef} from '../../models/pid-catalogue';
import type {UnitSystem} from '../../models/units';
import {findDtcDescription} from '../../services/reference/dtc-catalogue';
import {joinDetails, type Formatter} from '../../translation/formatter';

export function describeCode(code: string): string {
  return findDtcDescription(code) ?? t('engineCodes.noDescription');
}

/** "P0301, P0234", "Incomplete scan · P0301" or "No fault codes" */
export function summarizeCodes(ecus: EcuReport[]): string {
  const codeText = listDistinctCodes(ecus).join(', ');
  if (!isScanComplete(ecus)) {
    return joinDetails(t('diagnostics.incomplete'), codeText);
  }
  if (codeText) {
    return codeText;
  }
  return ecus.every(({codeLists}) => codeLists.pending.status === 'complete')
    ? t('diagnostics.noCodes')
    : t('diagnostics.noStoredCodes');
}

/** Returns a sentence that names the code lists with `status`, if there are any. */
export function describeMissingLists(
  ecus: EcuReport[],
  status: 'failed' | 'unsupported',
): string | undefined {
  const listNames = findSourcesByStatus(ecus, status).map(({ecu, category}) =>
    t(`diagnostics.categories.${category}.listName`, {ecu: ecu.label}),
  );
  return listNames.length > 0
    ? t(`diagnostics.missingLists.${status}`, {lists: listNames.join(', ')})
    : undefined;
}

export function describeFreezeFrame(
  {values}: FreezeFrame,
  formatter: Formatter,
  units: UnitSystem,
): {label: string; value: string}[] {
  return values.map(({pid, value}) => ({
    label: getPidDef(pid).name,
    value: formatter.formatValueWithUnit(value, getPidDef(pid), units),
  }));
}
