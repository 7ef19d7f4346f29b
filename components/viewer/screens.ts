import {CompareScreen} from '../compare/CompareScreen';
import {ViewerScreen} from './ViewerScreen';

// From iOS 26 a swipe anywhere goes back, which would take the cursor's drags.
const CHART_SCREEN_OPTIONS = {fullScreenGestureEnabled: false};

export const VIEWER_SCREENS = {
  Viewer: {screen: ViewerScreen, options: CHART_SCREEN_OPTIONS},
  Compare: {screen: CompareScreen, options: CHART_SCREEN_OPTIONS},
};
