import type {ReactElement} from 'react';
import {View} from 'react-native';

export function EngineCodesSegment(): ReactElement {
  return <View />;
}
