import {Platform} from 'react-native';
import BackgroundService from 'react-native-background-actions';
import {createForegroundService} from '../../../services/device/foreground-service';

jest.mock('react-native-background-actions', () => ({
  start: jest.fn(async runTask => {
    runTask();
  }),
  stop: jest.fn(async () => {}),
  isRunning: jest.fn(() => false),
}));
jest.useFakeTimers();

const NOTIFICATION = {title: 'Recording', description: 'Boost'};

function createService(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const listeners = [];
  const service = createForegroundService({
    onForegroundChange: listener => listeners.push(listener),
  });
  const enterForeground = () => listeners.forEach(listener => listener(true));
  return {service, enterForeground};
}

beforeEach(() => jest.clearAllMocks());

it('delays a stop until the service has finished starting', async () => {
  BackgroundService.start.mockImplementationOnce(async runTask => {
    setTimeout(runTask, 200);
  });
  const {service} = createService('android');
  service.startService(NOTIFICATION);
  service.stopService();

  await jest.advanceTimersByTimeAsync(199);
  expect(BackgroundService.stop).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(BackgroundService.stop).toHaveBeenCalledTimes(1);
});

it('rejects when the task never runs', async () => {
  BackgroundService.start.mockResolvedValueOnce(undefined);
  const {service} = createService('android');
  await expect(
    Promise.all([service.startService(NOTIFICATION), jest.runAllTimersAsync()]),
  ).rejects.toThrow('did not start within 5000 ms');
});

it('ends a task that first runs after the timeout', async () => {
  BackgroundService.start.mockResolvedValueOnce(undefined);
  const {service} = createService('android');
  await Promise.allSettled([
    service.startService(NOTIFICATION),
    jest.runAllTimersAsync(),
  ]);
  const [runTask] = BackgroundService.start.mock.lastCall;
  await expect(runTask()).resolves.toBeUndefined();
});

it('ends a running task before starting another', async () => {
  BackgroundService.isRunning.mockReturnValueOnce(true);
  await createService('android').service.startService(NOTIFICATION);
  expect(BackgroundService.stop).toHaveBeenCalledTimes(1);
});

it.each([
  ['ios', 2],
  ['android', 1],
])(
  'on %s a return to the foreground brings the task count to %i',
  async (platform, taskCount) => {
    const {service, enterForeground} = createService(platform);
    await service.startService(NOTIFICATION);
    enterForeground();
    await jest.runAllTimersAsync();
    expect(BackgroundService.start).toHaveBeenCalledTimes(taskCount);
  },
);

it('does not renew a stopped iOS task', async () => {
  const {service, enterForeground} = createService('ios');
  await service.startService(NOTIFICATION);
  await service.stopService();
  enterForeground();
  await jest.runAllTimersAsync();
  expect(BackgroundService.start).toHaveBeenCalledTimes(1);
});
