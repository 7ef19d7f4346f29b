import {screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {PLOT_INSETS} from '../../components/chart/chart-metrics';
import {saveDatalogWithSeries} from '../../services/storage/datalog-storage';
import {advanceTime, pressButton, renderApp, setLayoutSize} from './render-app';

const PLOT_WIDTH = 300;

async function layOutChart() {
  const width = PLOT_INSETS.left + PLOT_WIDTH + PLOT_INSETS.right;
  await setLayoutSize(screen.getByTestId('chart'), {width, height: 300});
}

export function renderAppWithLogs(logs, groups = []) {
  return renderApp({
    seedStorage: async storage => {
      groups.forEach(group => storage.repositories.groups.saveRecord(group));
      for (const {datalog, series} of logs) {
        await saveDatalogWithSeries(storage, datalog, series);
      }
    },
  });
}

export function pressLogRow({datalog}) {
  return pressButton(new RegExp(`^${datalog.name},`));
}

export async function openLog(log) {
  await pressLogRow(log);
  await layOutChart();
}

/** Stores `logs` and opens the first in the Viewer. */
export async function renderViewer(...logs) {
  const app = await renderAppWithLogs(logs);
  await openLog(logs[0]);
  return app;
}

export async function dragCursor(viewportFraction) {
  const event = {x: viewportFraction * PLOT_WIDTH};
  fireGestureHandler(getByGestureTestId('chart-cursor'), [event, event, event]);
  await advanceTime();
}
