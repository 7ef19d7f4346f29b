import type {StaticScreenProps} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store/hooks';
import {selectDatalogById} from '../../store/record-selectors';
import {Screen} from '../common/Screen';
import {ComparisonLoader} from './ComparisonLoader';
import {LogChooser} from './LogChooser';

export function CompareScreen({
  route,
}: StaticScreenProps<{datalogId: string}>): ReactElement {
  const {t} = useTranslation();
  const firstId = route.params.datalogId;
  const [secondId, setSecondId] = useState<string | null>(null);
  const first = useAppSelector(state => selectDatalogById(state, firstId));
  const second = useAppSelector(state => selectDatalogById(state, secondId));

  return (
    <Screen title={t('compare.title')} isFullWidth={second !== undefined}>
      {first && !second && (
        <LogChooser firstDatalog={first} onChoose={setSecondId} />
      )}
      {first && second && (
        <ComparisonLoader
          datalogs={[first, second]}
          onChooseLog={() => setSecondId(null)}
        />
      )}
    </Screen>
  );
}
