import {AppState} from 'react-native';
import {appLifecycle} from '../../../services/device/app-lifecycle';

it.each([
  [['inactive', 'active'], []],
  [
    ['inactive', 'background', 'inactive', 'active'],
    [false, true],
  ],
])('reports the states %j as %j', (states, expectedChanges) => {
  const changes = [];
  appLifecycle.onForegroundChange(isInForeground =>
    changes.push(isInForeground),
  );
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  states.forEach(emitState);
  expect(changes).toEqual(expectedChanges);
});
