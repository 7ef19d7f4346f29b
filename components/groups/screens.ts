import {GroupEditorScreen} from './GroupEditorScreen';

export const GROUP_SCREENS = {GroupEditor: GroupEditorScreen};
