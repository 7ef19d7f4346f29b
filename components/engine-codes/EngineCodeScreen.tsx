import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Screen} from '../common/Screen';

export function EngineCodeScreen(
  _props: StaticScreenProps<{code: string}>,
): ReactElement {
  return <Screen title="EngineCode">{null}</Screen>;
}
