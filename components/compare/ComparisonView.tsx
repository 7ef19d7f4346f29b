import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CompareAxis} from '../../models/compare/alignment';
import {createComparison} from '../../models/compare/comparison';
import {getDefaultPreferences} from '../../models/compare/default-preferences';
import {
  createComparedLog,
  mapPair,
  selectDefaultRuns,
  type Pair,
} from '../../models/compare/runs';
import type {Datalog} from '../../models/datalog';
import {RPM_PID} from '../../models/pid-catalogue';
import type {SeriesByChannelId} from '../../models/series';
import {listDisplayedChannels} from '../../models/viewer/preferences';
import {useAppSelector} from '../../store/hooks';
import {selectDatalogUnits} from '../../store/record-selectors';
import {SPACING} from '../../stylesheets/layout';
import {useFormatter} from '../../translation/formatter-context';
import {Chart} from '../chart/Chart';
import {ChartController} from '../chart/chart-controller';
import {OverviewBar} from '../chart/OverviewBar';
import {createRpmAxis} from '../chart/rpm-axis';
import {createTimeAxis} from '../chart/time-axis';
import {useTraces} from '../chart/use-traces';
import {ChannelsSheet} from '../viewer/ChannelsSheet';
import {ViewerLayout} from '../viewer/ViewerLayout';
import {AxisBar} from './AxisBar';
import {ComparisonTable} from './ComparisonTable';
import {RunCard} from './RunCard';

const SIDEBAR_WIDTH = 350;

interface ComparisonViewProps {
  datalogs: Pair<Datalog>;
  storedSeries: Pair<SeriesByChannelId>;
  onChooseLog: () => void;
}

export function ComparisonView({
  datalogs,
  storedSeries,
  onChooseLog,
}: ComparisonViewProps): ReactElement {
  const formatter = useFormatter();
  const units = useAppSelector(state => selectDatalogUnits(state, datalogs[0]));
  const [runs, setRuns] = useState(() =>
    selectDefaultRuns(
      mapPair(datalogs, (datalog, index) =>
        createComparedLog(datalog, storedSeries[index]),
      ),
    ),
  );
  const [axis, setAxis] = useState<CompareAxis>('rpm');
  const comparison = useMemo(() => createComparison(runs, axis), [runs, axis]);
  const controller = useMemo(
    () => new ChartController(comparison.bounds, comparison.initialCursorX),
    [comparison],
  );
  const [preferences, setPreferences] = useState(() =>
    getDefaultPreferences(comparison, datalogs[0].viewer.displayedChannelIds),
  );
  const [isChoosingChannels, setIsChoosingChannels] = useState(false);

  const isRpmAxis = comparison.alignment === 'rpm';
  const xAxis = isRpmAxis
    ? createRpmAxis(formatter)
    : createTimeAxis(formatter, comparison.bounds, 0);
  const displayedChannels = listDisplayedChannels(
    comparison.channels.filter(({pid}) => !isRpmAxis || pid !== RPM_PID),
    preferences,
  );
  const traces = useTraces(
    displayedChannels,
    units,
    comparison.getScaledCurves,
  );
  const chartProps = {controller, traces, xAxis};

  const runCards = runs.map((run, runIndex) => (
    <RunCard
      key={runIndex}
      run={run}
      runIndex={runIndex}
      onChange={changedRun =>
        setRuns(mapPair(runs, other => (other === run ? changedRun : other)))
      }
      onChooseLog={runIndex === 1 ? onChooseLog : undefined}
    />
  ));

  return (
    <>
      <ViewerLayout
        sidebarWidth={SIDEBAR_WIDTH}
        summary={
          <>
            <View style={styles.runCards}>{runCards}</View>
            <AxisBar
              alignment={comparison.alignment}
              runs={runs}
              onChangeAxis={setAxis}
              onChooseChannels={() => setIsChoosingChannels(true)}
            />
          </>
        }
        chart={
          <>
            <Chart {...chartProps} layout={preferences.layout} />
            <OverviewBar {...chartProps} />
          </>
        }
        readouts={
          <ComparisonTable
            controller={controller}
            comparison={comparison}
            displayedChannels={displayedChannels}
            units={units}
            onChangePreferences={setPreferences}
          />
        }
      />
      {isChoosingChannels && (
        <ChannelsSheet
          channels={comparison.channels}
          units={units}
          preferences={preferences}
          onChange={setPreferences}
          onClose={() => setIsChoosingChannels(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  runCards: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
  },
});
