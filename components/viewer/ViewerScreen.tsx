import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {useAppSelector} from '../../store/hooks';
import {selectDatalogById} from '../../store/record-selectors';
import {Screen} from '../common/Screen';
import {DatalogViewer} from './DatalogViewer';
import {DeleteLogButton} from './DeleteLogButton';
import {SeriesLoadView} from './SeriesLoadView';
import {useStoredSeries} from './use-stored-series';

export function ViewerScreen({
  route,
}: StaticScreenProps<{datalogId: string}>): ReactElement {
  const {datalogId} = route.params;
  // The key keeps one datalog's samples from being shown as another's when the params change.
  return <DatalogLoader key={datalogId} datalogId={datalogId} />;
}

function DatalogLoader({datalogId}: {datalogId: string}): ReactElement | null {
  const datalog = useAppSelector(state => selectDatalogById(state, datalogId));
  const load = useStoredSeries(datalogId);
  const navigation = useNavigation();

  // The failure view can delete the datalog.
  useEffect(() => {
    if (!datalog) {
      navigation.goBack();
    }
  }, [datalog, navigation]);

  if (!datalog) {
    return null;
  }
  if (load.status !== 'loaded') {
    return (
      <Screen title={datalog.name}>
        <SeriesLoadView datalogName={datalog.name} load={load}>
          <DeleteLogButton datalog={datalog} />
        </SeriesLoadView>
      </Screen>
    );
  }
  // A new trim starts afresh, with new samples, viewport and cursor.
  return (
    <DatalogViewer
      key={`${datalog.trimStartMs}-${datalog.trimEndMs}`}
      datalog={datalog}
      storedSeries={load.series}
    />
  );
}
