import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {PickedFile} from '../../services/device/device-services';
import {Screen} from '../common/Screen';

export function ImportScreen({
  route,
}: StaticScreenProps<{file: PickedFile}>): ReactElement {
  return <Screen title={route.params.file.name}>{null}</Screen>;
}
