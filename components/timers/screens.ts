import {TimerEditorScreen} from './editor/TimerEditorScreen';
import {TimerHistoryScreen} from './history/TimerHistoryScreen';
import {TimerResultScreen} from './history/TimerResultScreen';
import {TimerRunScreen} from './run/TimerRunScreen';

export const TIMER_SCREENS = {
  TimerEditor: TimerEditorScreen,
  TimerHistory: TimerHistoryScreen,
  TimerResult: TimerResultScreen,
  TimerRun: TimerRunScreen,
};
