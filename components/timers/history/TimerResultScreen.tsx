import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  selectTimerById,
  selectTimerRunById,
} from '../../../store/timer-selectors';
import {assignRunVehicle, deleteTimerRun} from '../../../store/timer-thunks';
import {layoutStyles} from '../../../stylesheets/layout';
import {Card} from '../../common/Card';
import {DeleteHeaderButton} from '../../common/DeleteHeaderButton';
import {Screen} from '../../common/Screen';
import {useGuardedAction} from '../../common/use-guarded-action';
import {VehicleField} from '../../vehicles/VehicleField';
import {RunSummary} from './RunSummary';
import {TraceChart} from './TraceChart';

export function TimerResultScreen({
  route,
}: StaticScreenProps<{runId: string}>): ReactElement | null {
  const {runId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const run = useAppSelector(state => selectTimerRunById(state, runId));
  const timer = useAppSelector(state => selectTimerById(state, run?.testId));
  if (!run || !timer) {
    return null;
  }

  return (
    <Screen
      title={timer.name}
      actions={
        <DeleteHeaderButton
          title={t('timers.result.deleteTitle')}
          message={t('timers.result.deleteMessage')}
          failureTitle={t('timers.deleteFailed')}
          onDelete={() => dispatch(deleteTimerRun(runId))}
        />
      }
    >
      <ScrollView
        contentContainerStyle={[layoutStyles.pageSection, styles.content]}
      >
        <Card>
          <RunSummary run={run} units={timer.units} />
        </Card>
        <TraceChart run={run} units={timer.units} />
        <VehicleField
          vehicleId={run.vehicleId}
          onChange={vehicleId =>
            runAction(() => dispatch(assignRunVehicle(runId, vehicleId)))
          }
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});
