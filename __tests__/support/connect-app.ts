import {advanceTime, pressButton, pressControl} from './render-app';

/** Long enough for the simulated adapter's reset, protocol search and ECU discovery. */
export const CONNECT_DURATION_MS = 15000;

async function chooseEngineEcu() {
  await advanceTime(CONNECT_DURATION_MS);
  await pressButton(/^Engine, /);
}

export async function startWifiConnection() {
  await pressButton('Disconnected');
  await pressControl('radio', 'Wi-Fi');
  await pressButton('Connect');
}

/** Connects from a Home tab and returns to it. */
export async function connectOverWifi() {
  await startWifiConnection();
  await chooseEngineEcu();
}

/** Connects from a Home tab and returns to it. */
export async function connectOverBle() {
  await pressButton('Disconnected');
  await advanceTime(2000);
  await pressButton(/OBD/);
  await chooseEngineEcu();
}
