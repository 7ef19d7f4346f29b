import {CompareScreen} from '../compare/CompareScreen';
import {ViewerScreen} from './ViewerScreen';

export const VIEWER_SCREENS = {Viewer: ViewerScreen, Compare: CompareScreen};
