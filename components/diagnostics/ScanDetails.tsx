import Camera from 'lucide-react-native/icons/camera';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {listMonitors} from '../../models/diagnostics/readiness';
import type {DtcScan} from '../../models/dtc-scan';
import {useAppSelector} from '../../store/hooks';
import {selectDefaultUnits} from '../../store/record-selectors';
import {joinDetails} from '../../translation/formatter';
import {useFormatter} from '../../translation/formatter-context';
import {DetailRow} from '../common/list/DetailRow';
import {SectionHeader} from '../common/list/SectionHeader';
import {CodeSections} from './CodeSections';
import {CoverageNotices} from './CoverageNotices';
import {ExpandableRow} from './ExpandableRow';
import {MonitorRow} from './MonitorRow';
import {describeFreezeFrame} from './scan-text';

/** A scan's codes, readiness monitors and freeze frames. */
export function ScanDetails({scan}: {scan: DtcScan}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const units = useAppSelector(selectDefaultUnits);
  const monitors = listMonitors(scan.ecus);
  const hasMonitors = monitors.length > 0;
  const hasFreezeFrame = scan.ecus.some(({freezeFrame}) => freezeFrame);

  return (
    <>
      <CoverageNotices ecus={scan.ecus} />
      <CodeSections scan={scan} />
      {(hasMonitors || hasFreezeFrame) && (
        <SectionHeader title={t('diagnostics.details')} />
      )}
      {hasMonitors && (
        <ExpandableRow
          icon={ListChecks}
          title={t('diagnostics.readiness.title')}
          subtitle={t('diagnostics.readiness.summary', {
            completeCount: monitors.filter(({status}) => status === 'complete')
              .length,
            monitorCount: monitors.length,
          })}
        >
          {monitors.map(monitorStatus => (
            <MonitorRow key={monitorStatus.monitor} {...monitorStatus} />
          ))}
        </ExpandableRow>
      )}
      {scan.ecus.map(
        ({header, label, freezeFrame}) =>
          freezeFrame && (
            <ExpandableRow
              key={header}
              icon={Camera}
              title={t('diagnostics.freezeFrame.title')}
              subtitle={joinDetails(
                label,
                t('diagnostics.freezeFrame.summary', {code: freezeFrame.code}),
              )}
            >
              {describeFreezeFrame(freezeFrame, formatter, units).map(row => (
                <DetailRow key={row.label} {...row} />
              ))}
            </ExpandableRow>
          ),
      )}
    </>
  );
}
