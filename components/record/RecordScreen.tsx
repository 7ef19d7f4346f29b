import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Screen} from '../common/Screen';

export function RecordScreen(
  _props: StaticScreenProps<{groupId?: string} | undefined>,
): ReactElement {
  return <Screen title="Record">{null}</Screen>;
}
