import type {ReactElement} from 'react';
import {Screen} from '../common/Screen';

export function ConnectScreen(): ReactElement {
  return <Screen title="Connect">{null}</Screen>;
}
