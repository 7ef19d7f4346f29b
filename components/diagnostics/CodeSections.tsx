import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  listScannedCodes,
  type ScannedCode,
} from '../../models/diagnostics/scan-codes';
import {
  findGoneCodes,
  isCodeAbsent,
} from '../../models/diagnostics/scan-comparison';
import {
  DTC_CATEGORIES,
  type DtcCategory,
  type DtcScan,
} from '../../models/dtc-scan';
import {selectPreviousScan} from '../../store/diagnostics-slice';
import {useAppSelector} from '../../store/hooks';
import {joinDetails} from '../../translation/formatter';
import {useFormatter} from '../../translation/formatter-context';
import {SectionHeader} from '../common/list/SectionHeader';
import type {Tone} from '../common/tones';
import {EngineCodeRow} from '../engine-codes/EngineCodeRow';

const CATEGORY_TONES: Record<DtcCategory, Tone> = {
  stored: 'danger',
  pending: 'warning',
  permanent: 'neutral',
};

interface CodeSectionProps {
  title: string;
  description: string;
  tone: Tone;
  codes: ScannedCode[];
  /** Codes that this scan proves absent are marked as new. */
  previousScan?: DtcScan;
}

function CodeSection({
  title,
  description,
  tone,
  codes,
  previousScan,
}: CodeSectionProps): ReactElement | null {
  const {t} = useTranslation();
  if (codes.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} description={description} />
      {codes.map(scannedCode => (
        <EngineCodeRow
          key={scannedCode.ecu.header + scannedCode.code}
          code={scannedCode.code}
          tone={tone}
          subtitle={joinDetails(
            scannedCode.ecu.label,
            previousScan && isCodeAbsent(previousScan, scannedCode)
              ? t('diagnostics.new')
              : t('diagnostics.causesAndFixes'),
          )}
        />
      ))}
    </>
  );
}

/** A scan's codes by category, compared with the same vehicle's previous scan. */
export function CodeSections({scan}: {scan: DtcScan}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const previousScan = useAppSelector(state => selectPreviousScan(state, scan));
  const codes = listScannedCodes(scan.ecus);
  return (
    <>
      {DTC_CATEGORIES.map(category => (
        <CodeSection
          key={category}
          title={t(`diagnostics.categories.${category}.title`)}
          description={t(`diagnostics.categories.${category}.description`)}
          tone={CATEGORY_TONES[category]}
          codes={codes.filter(code => code.category === category)}
          previousScan={previousScan}
        />
      ))}
      {previousScan && (
        <CodeSection
          title={t('diagnostics.gone.title')}
          description={t('diagnostics.gone.description', {
            date: formatter.formatDateTime(previousScan.scannedAt),
          })}
          tone="success"
          codes={findGoneCodes(scan, previousScan)}
        />
      )}
    </>
  );
}
