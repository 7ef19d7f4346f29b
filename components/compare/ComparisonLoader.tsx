import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Pair} from '../../models/compare/runs';
import type {Datalog} from '../../models/datalog';
import {Button} from '../common/Button';
import {SeriesLoadView} from '../viewer/SeriesLoadView';
import {useStoredSeries} from '../viewer/use-stored-series';
import {ComparisonView} from './ComparisonView';

interface ComparisonLoaderProps {
  datalogs: Pair<Datalog>;
  onChooseLog: () => void;
}

export function ComparisonLoader({
  datalogs,
  onChooseLog,
}: ComparisonLoaderProps): ReactElement {
  const {t} = useTranslation();
  const [first, second] = datalogs;
  const firstLoad = useStoredSeries(first.id);
  const secondLoad = useStoredSeries(second.id);

  if (firstLoad.status !== 'loaded') {
    return <SeriesLoadView datalogName={first.name} load={firstLoad} />;
  }
  if (secondLoad.status !== 'loaded') {
    return (
      <SeriesLoadView datalogName={second.name} load={secondLoad}>
        <Button
          variant="secondary"
          label={t('compare.chooseLog')}
          onPress={onChooseLog}
        />
      </SeriesLoadView>
    );
  }
  return (
    <ComparisonView
      datalogs={datalogs}
      storedSeries={[firstLoad.series, secondLoad.series]}
      onChooseLog={onChooseLog}
    />
  );
}
