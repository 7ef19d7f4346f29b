import {ViewerScreen} from './ViewerScreen';

export const VIEWER_SCREENS = {Viewer: ViewerScreen};
