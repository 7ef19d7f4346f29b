import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Screen} from '../common/Screen';

export function ViewerScreen(
  _props: StaticScreenProps<{datalogId: string}>,
): ReactElement {
  return <Screen title="Viewer">{null}</Screen>;
}
