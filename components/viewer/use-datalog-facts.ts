import {useTranslation} from 'react-i18next';
import type {Datalog} from '../../models/datalog';
import {getSampleRateHz} from '../../models/viewer/sample-rate';
import {useAppSelector} from '../../store/hooks';
import {selectVehicleById} from '../../store/record-selectors';
import {useFormatter} from '../../translation/formatter-context';

interface DatalogFacts {
  vehicle: string | undefined;
  startedAt: string;
  sampleRate: string | null;
  /** Why the recording stopped, unless the user stopped it. */
  earlyStop: string | null;
}

/** Returns the texts that the summary bar and the details sheet share. */
export function useDatalogFacts(datalog: Datalog): DatalogFacts {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {vehicleId, startedAt, stopReason} = datalog;
  const rateHz = getSampleRateHz(datalog);
  return {
    vehicle: useAppSelector(state => selectVehicleById(state, vehicleId))?.name,
    startedAt: formatter.formatDateTime(startedAt),
    sampleRate: rateHz ? `${formatter.formatNumber(rateHz, 1)} Hz` : null,
    earlyStop:
      stopReason && stopReason !== 'user'
        ? t(`viewer.details.stopReasons.${stopReason}`)
        : null,
  };
}
