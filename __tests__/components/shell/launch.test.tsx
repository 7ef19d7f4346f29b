import {screen} from '@testing-library/react-native';
import {renderApp} from '../../support/render-app';

it('opens on the Logs tab', async () => {
  await renderApp();
  expect(screen.getByRole('tab', {name: 'Logs'})).toBeSelected();
});

it('refuses data from a later release', async () => {
  await renderApp({
    seedStorage: ({keyValueStore}) =>
      keyValueStore.setString('formatVersion', '2'),
  });
  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
});

it('reports a damaged record', async () => {
  await renderApp({
    seedStorage: ({keyValueStore}) =>
      keyValueStore.setString('vehicles/1', '{'),
  });
  expect(screen.getByText(/One saved item is damaged/)).toBeOnTheScreen();
});
