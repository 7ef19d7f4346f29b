import {tapButton, tapControl} from './controls';

/** Connects to the preview's simulated adapter from the Connect screen. No socket is opened. */
export async function connectOverWifi(page) {
  await tapControl(page, 'radio', 'Wi-Fi');
  await tapButton(page, 'Connect');
  await tapButton(page, /^Engine, /);
}
