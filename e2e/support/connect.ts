/** Connects to the preview's simulated adapter from the Connect screen. No socket is opened. */
export async function connectOverWifi(page) {
  await page.getByRole('radio', {name: 'Wi-Fi'}).tap();
  await page.getByRole('button', {name: 'Connect', exact: true}).tap();
  await page.getByRole('button', {name: /^Engine, /}).tap();
}
