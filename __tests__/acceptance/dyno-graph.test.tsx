import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {TSpan} from 'react-native-svg';
import {SLIDER_THUMB_SIZE} from '../../components/common/form/Slider';
import {DEFAULT_SETTINGS} from '../../models/settings';
import {openLookups, typeQuery} from '../support/catalogue-screens';
import {advanceTime, pressButton, setLayoutSize} from '../support/render-app';

const TRACK_WIDTH = 300;

async function selectOnlyMatch(query) {
  await typeQuery(query);
  await pressButton(/Measured|Modelled/);
}

async function openGraph(query, defaultUnits = 'metric') {
  await openLookups('Dyno graphs', {
    seedStorage: ({repositories}) =>
      repositories.settings.saveRecord({...DEFAULT_SETTINGS, defaultUnits}),
  });
  await selectOnlyMatch(query);
}

async function dragSlider(fraction) {
  await setLayoutSize(screen.getByTestId('dyno-slider'), {
    width: TRACK_WIDTH + SLIDER_THUMB_SIZE,
  });
  const x = SLIDER_THUMB_SIZE / 2 + fraction * TRACK_WIDTH;
  act(() => fireGestureHandler(getByGestureTestId('dyno-slider'), [{x}]));
  await advanceTime();
}

function expectReadout(expectedTexts) {
  const readout = within(screen.getByTestId('dyno-readout'));
  for (const text of expectedTexts) {
    expect(readout.getByText(text)).toBeOnTheScreen();
  }
}

it.each([
  [0, ['1,000 rpm', '24 kW', '230 Nm']],
  [0.45, ['3,000 rpm', '160 kW', '508 Nm']],
  [1, ['5,750 rpm', '242 kW', '403 Nm']],
])(
  'check 10: dragging the slider to %d reads the curve point %j',
  async (fraction, expectedTexts) => {
    await openGraph('f150 2.7 2015');
    await dragSlider(fraction);
    expectReadout(expectedTexts);
  },
);

it('reads a modelled curve in imperial units', async () => {
  await openGraph('golf r cjxc', 'imperial');
  await dragSlider(0.35);
  expectReadout(['3,000 rpm', '160 hp', '280 lb·ft']);
});

it('marks both peaks in the chart', async () => {
  await openGraph('golf r cjxc');
  const chart = screen.getByLabelText('Power and torque chart');
  await setLayoutSize(chart, {width: 390, height: 360});
  const labels = chart.findAllByType(TSpan).map(({props}) => props.children);
  expect(labels).toEqual(expect.arrayContaining(['221', '380']));
});

it('steps to the next point for a screen reader', async () => {
  await openGraph('golf r cjxc');
  const chart = screen.getByLabelText('Power and torque chart');
  fireEvent(chart, 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });
  expect(chart).toHaveAccessibilityValue({text: '4,600 rpm, 183 kW, 380 Nm'});
});

it.each([
  ['golf r cjxc', 'Modelled from factory ratings'],
  ['f150 2.7 2015', 'Partly measured by the US EPA'],
])('labels the curve of "%s" as "%s"', async (query, expectedLabel) => {
  await openGraph(query);
  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

describe('a comparison', () => {
  beforeEach(async () => {
    await openGraph('golf r cjxc');
    await pressButton('Compare');
    await selectOnlyMatch('f150 2.7 2015');
  });

  it('reads both curves at the same engine speed', async () => {
    await dragSlider(0.35);
    expectReadout(['3,000 rpm', '119 kW', '380 Nm', '160 kW', '508 Nm']);
  });

  it('can be removed', async () => {
    await pressButton('Remove comparison');
    expect(screen.queryByText(/F-150/)).toBeNull();
  });
});
