import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  OUTPUT_KEYS,
  type DynoCurve,
} from '../../../models/dyno-graph/dyno-curve';
import {DetailRow} from '../../common/list/DetailRow';
import {PeakRow} from '../shared/PeakRow';

export function CurveDetails({curve}: {curve: DynoCurve}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {OUTPUT_KEYS.map(key => (
        <PeakRow key={key} outputKey={key} {...curve.peaks[key]} />
      ))}
      <DetailRow
        label={t('lookups.dyno.curve')}
        value={t(`lookups.dyno.${curve.basis}Basis`)}
      />
      <DetailRow
        label={t('lookups.dyno.testedEngine')}
        value={curve.testedEngine}
      />
    </>
  );
}
