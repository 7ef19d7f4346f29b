import Minimize from 'lucide-react-native/icons/minimize-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {convertToInterval} from '../../models/chart/x-interval';
import type {Datalog} from '../../models/datalog';
import {listChannels} from '../../models/viewer/channels';
import {listViolations} from '../../models/viewer/events';
import {
  findFocusedChannel,
  listDisplayedChannels,
} from '../../models/viewer/preferences';
import {useFormatter} from '../../translation/formatter-context';
import {Chart} from '../chart/Chart';
import {OverviewBar} from '../chart/OverviewBar';
import {createTimeAxis} from '../chart/time-axis';
import {useTraces} from '../chart/use-traces';
import {IconButton} from '../common/IconButton';
import type {Viewer} from './use-viewer';

interface DatalogChartProps {
  viewer: Viewer;
  /** Unsaved changes from an open sheet. */
  previewedChanges?: Partial<Datalog>;
  /** Adds the button that leaves full screen. */
  onExitFullScreen?: () => void;
}

export function DatalogChart({
  viewer,
  previewedChanges,
  onExitFullScreen,
}: DatalogChartProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {controller, samples, units} = viewer;
  const datalog = {...viewer.datalog, ...previewedChanges};
  const displayedChannels = listDisplayedChannels(
    listChannels(datalog),
    datalog.viewer,
  );
  const focusedChannel = findFocusedChannel(displayedChannels);
  const violations = focusedChannel
    ? listViolations(datalog, samples, focusedChannel)
    : [];
  const traces = useTraces(displayedChannels, units, channel => ({
    curves: [samples.getCurve(channel)],
    limits: channel,
  }));
  const offsetMs = datalog.syncOffsetMs ?? 0;
  const xAxis = createTimeAxis(formatter, controller.bounds, offsetMs);
  const markers = datalog.triggers.map(({id, timeMs, label}) => ({
    id,
    x: timeMs,
    label: t('viewer.chart.marker', {label, time: xAxis.formatX(timeMs)}),
  }));

  return (
    <>
      <Chart
        controller={controller}
        traces={traces}
        layout={datalog.viewer.layout}
        xAxis={xAxis}
        markers={markers}
        violations={violations.map(convertToInterval)}
        gaps={datalog.gaps.map(convertToInterval)}
      />
      <OverviewBar controller={controller} traces={traces} xAxis={xAxis}>
        {onExitFullScreen && (
          <IconButton
            icon={Minimize}
            label={t('viewer.fullScreen.exit')}
            color="accent"
            onPress={onExitFullScreen}
          />
        )}
      </OverviewBar>
    </>
  );
}
