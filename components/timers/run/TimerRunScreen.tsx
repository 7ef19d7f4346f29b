import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {TimerTest} from '../../../models/timer';
import {
  calculatePairStatistics,
  filterRunsByVehicle,
} from '../../../models/timers/run-statistics';
import {useAppSelector} from '../../../store/hooks';
import {selectVehicleById} from '../../../store/record-selectors';
import {selectTimerById, selectTimerRuns} from '../../../store/timer-selectors';
import {layoutStyles, PAGE_MARGIN, SPACING} from '../../../stylesheets/layout';
import {joinDetails} from '../../../translation/formatter';
import {AppText} from '../../common/AppText';
import {Screen} from '../../common/Screen';
import {useWindowLayout} from '../../common/use-window-layout';
import {useVehicleChoice} from '../../vehicles/use-vehicle-choice';
import {LiveSpeed} from './LiveSpeed';
import {PairTile} from './PairTile';
import {RunButton} from './RunButton';
import {RunSetup} from './RunSetup';
import {useTiming} from './use-timing';

export function TimerRunScreen({
  route,
}: StaticScreenProps<{testId: string}>): ReactElement | null {
  const timer = useAppSelector(state =>
    selectTimerById(state, route.params.testId),
  );
  return timer ? <TimerRunView timer={timer} /> : null;
}

function TimerRunView({timer}: {timer: TimerTest}): ReactElement {
  const {t} = useTranslation();
  const {isShort} = useWindowLayout();
  const [vehicleId, setVehicleId] = useVehicleChoice();
  const vehicle = useAppSelector(state => selectVehicleById(state, vehicleId));
  const runs = useAppSelector(state => selectTimerRuns(state, timer.id));
  const vehicleRuns = filterRunsByVehicle(runs, vehicleId);
  const {snapshot, startTiming, stopTiming} = useTiming(timer, vehicleId);

  const controls = (
    <>
      <View>
        {snapshot?.rateHz ? (
          <CenteredCaption
            text={joinDetails(
              vehicle?.name,
              t('timers.run.rate', {count: Math.round(snapshot.rateHz)}),
            )}
          />
        ) : null}
        <CenteredCaption text={t('timers.run.closedCourse')} />
      </View>
      <RunButton
        isRunning={snapshot !== null}
        onStart={startTiming}
        onStop={stopTiming}
      />
    </>
  );

  return (
    <Screen
      title={timer.name}
      isFullWidth={isShort}
      footer={!isShort && controls}
    >
      <ScrollView
        contentContainerStyle={[styles.page, isShort && styles.landscapePage]}
      >
        <View style={[styles.column, isShort && layoutStyles.fill]}>
          {snapshot ? (
            <LiveSpeed snapshot={snapshot} units={timer.units} />
          ) : (
            <RunSetup vehicleId={vehicleId} onVehicleChange={setVehicleId} />
          )}
          {isShort && controls}
        </View>
        <View style={[styles.column, isShort && layoutStyles.fill]}>
          {timer.pairs.map((pair, index) => (
            <PairTile
              key={index}
              pair={pair}
              units={timer.units}
              state={snapshot?.pairStates[index]}
              speed={snapshot?.speed ?? null}
              statistics={calculatePairStatistics(vehicleRuns, pair)}
            />
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}

function CenteredCaption({text}: {text: string}): ReactElement {
  return (
    <AppText
      variant="caption"
      color="secondaryText"
      style={layoutStyles.centeredText}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACING.sm,
  },
  landscapePage: {flexDirection: 'row', gap: SPACING.lg},
  column: {flexGrow: 1, gap: 10},
});
