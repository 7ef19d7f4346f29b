import {EngineCodeScreen} from './EngineCodeScreen';

export const ENGINE_CODE_SCREENS = {EngineCode: EngineCodeScreen};
