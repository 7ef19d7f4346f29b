import dayjs from 'dayjs';
import {t} from 'i18next';
import compact from 'lodash-es/compact';
import {getMilStatus, listMonitors} from '../../models/diagnostics/readiness';
import {DTC_CATEGORIES, type DtcScan} from '../../models/dtc-scan';
import type {UnitSystem} from '../../models/units';
import {joinDetails, type Formatter} from '../../translation/formatter';
import {
  describeCode,
  describeFreezeFrame,
  describeMissingLists,
  summarizeCodes,
} from './scan-text';

interface ReportOptions {
  title: string;
  formatter: Formatter;
  units: UnitSystem;
}

/** Returns null for a section without lines. */
function formatSection(title: string, lines: string[]): string | null {
  return lines.length > 0 ? [title, ...lines].join('\n') : null;
}

/** Returns a scan as plain text, for sharing. */
export function buildScanReport(
  {scannedAt, vin, ecus}: DtcScan,
  {title, formatter, units}: ReportOptions,
): string {
  const summary = formatSection(
    title,
    compact([
      dayjs(scannedAt).format('YYYY-MM-DD HH:mm'),
      vin && t('diagnostics.scan.vin', {vin}),
      t(`diagnostics.mil.${getMilStatus(ecus)}`),
      summarizeCodes(ecus),
      describeMissingLists(ecus, 'failed'),
      describeMissingLists(ecus, 'unsupported'),
    ]),
  );
  const codeSections = DTC_CATEGORIES.map(category =>
    formatSection(
      t(`diagnostics.categories.${category}.title`),
      ecus.flatMap(({label, codeLists}) =>
        codeLists[category].codes.map(
          code => `${code} ${describeCode(code)} (${label})`,
        ),
      ),
    ),
  );
  const readiness = formatSection(
    t('diagnostics.readiness.title'),
    listMonitors(ecus).map(
      ({monitor, status}) =>
        `${t(`diagnostics.monitors.${monitor}`)}: ${t(`diagnostics.readiness.${status}`)}`,
    ),
  );
  const freezeFrames = ecus.map(
    ({label, freezeFrame}) =>
      freezeFrame &&
      formatSection(
        joinDetails(
          t('diagnostics.freezeFrame.title'),
          label,
          freezeFrame.code,
        ),
        describeFreezeFrame(freezeFrame, formatter, units).map(
          row => `${row.label}: ${row.value}`,
        ),
      ),
  );
  return compact([summary, ...codeSections, readiness, ...freezeFrames]).join(
    '\n\n',
  );
}
