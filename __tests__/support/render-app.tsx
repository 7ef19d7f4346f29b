import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../App';
import {SimulatedAdapter} from '../../dev/simulator/simulated-adapter';
import {FakeDeviceServices} from '../../dev/stand-ins/fake-device-services';
import {openStorage} from '../../services/storage/app-storage';

/** Long enough for promises, effects and animation frames. */
const SETTLE_MS = 50;

export function advanceTime(durationMs = SETTLE_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the whole app on fake timers, an in-memory phone and a simulated adapter.
 * `seedStorage` receives the app's storage before launch.
 */
export async function renderApp({
  adapter = new SimulatedAdapter(),
  device = new FakeDeviceServices(adapter),
  seedStorage = async _storage => {},
} = {}) {
  await seedStorage(await openStorage(device));
  // The copy makes each render a new launch, because the app keeps one store per object.
  render(<App deviceServices={{...device}} />);
  await advanceTime();
  return {adapter, device};
}

export function restartApp({adapter, device}) {
  screen.unmount();
  jest.clearAllTimers();
  return renderApp({adapter, device});
}

/** Reads the records as the next launch would. */
export async function readStoredRecords(device, repositoryName) {
  const {repositories} = await openStorage(device);
  return repositories[repositoryName].getAll();
}

/** Presses the last match, which is the topmost when a dialog or sheet is open. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getAllByRole(role, {name}).at(-1));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Jest has no layout engine, so a view that measures itself needs to be given its size. */
export async function setLayoutSize(element, size) {
  fireEvent(element, 'layout', {nativeEvent: {layout: size}});
  await advanceTime();
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});
