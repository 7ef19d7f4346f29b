import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Screen} from '../common/Screen';

export function GroupEditorScreen(
  _props: StaticScreenProps<{groupId?: string} | undefined>,
): ReactElement {
  return <Screen title="GroupEditor">{null}</Screen>;
}
