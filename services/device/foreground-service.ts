import {Mutex} from 'async-mutex';
import noop from 'lodash-es/noop';
import {Platform} from 'react-native';
import BackgroundService from 'react-native-background-actions';
import {DARK_THEME} from '../../stylesheets/themes';
import type {
  AppLifecycle,
  ForegroundNotification,
  ForegroundService,
} from './device-services';

/** Android can refuse the service without reporting it; the task then never runs. */
const START_TIMEOUT_MS = 5000;

export function createForegroundService(
  appLifecycle: AppLifecycle,
): ForegroundService {
  // Android crashes an app that stops a foreground service before it has finished starting.
  const mutex = new Mutex();
  let activeNotification: ForegroundNotification | null = null;

  function startService(notification: ForegroundNotification): Promise<void> {
    activeNotification = notification;
    return mutex.runExclusive(async () => {
      // The library can end only its latest task.
      if (BackgroundService.isRunning()) {
        await BackgroundService.stop();
      }
      await startTask(notification);
    });
  }

  function stopService(): Promise<void> {
    activeNotification = null;
    return mutex.runExclusive(() => BackgroundService.stop());
  }

  if (Platform.OS === 'ios') {
    // An iOS task expires in the background, so each return to the foreground begins a new one.
    appLifecycle.onForegroundChange(isInForeground => {
      if (isInForeground && activeNotification) {
        startService(activeNotification).catch(noop);
      }
    });
  }

  return {startService, stopService};
}

/** Resolves once the task runs. On Android that is later than `BackgroundService.start` resolves. */
function startTask({
  title,
  description,
}: ForegroundNotification): Promise<void> {
  let timeoutId: ReturnType<typeof setTimeout>;
  let hasTimedOut = false;
  return new Promise<void>((resolve, reject) => {
    timeoutId = setTimeout(() => {
      hasTimedOut = true;
      reject(
        new Error(
          `Foreground service did not start within ${START_TIMEOUT_MS} ms`,
        ),
      );
    }, START_TIMEOUT_MS);

    function runTask(): Promise<void> {
      resolve();
      // The service ends when this promise settles, or on `BackgroundService.stop`.
      // After a timeout the caller has seen a failure and will not stop it.
      return hasTimedOut ? Promise.resolve() : new Promise(noop);
    }

    BackgroundService.start(runTask, {
      taskName: 'AdapterSession',
      taskTitle: title,
      taskDesc: description,
      taskIcon: {name: 'ic_notification', type: 'drawable'},
      color: DARK_THEME.colors.brand,
      foregroundServiceType: ['connectedDevice'],
    }).catch(reject);
  }).finally(() => clearTimeout(timeoutId));
}
