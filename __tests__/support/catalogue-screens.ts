import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, pressControl, renderApp} from './render-app';

export async function openLookups(segmentLabel, renderOptions = {}) {
  const app = await renderApp(renderOptions);
  await pressControl('tab', 'Lookups');
  await pressControl('radio', segmentLabel);
  return app;
}

export async function typeQuery(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime();
}
