import {useNavigation} from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Plug from 'lucide-react-native/icons/plug';
import Square from 'lucide-react-native/icons/square';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectIsConnected} from '../../../store/connection-slice';
import {useAppSelector} from '../../../store/hooks';
import {selectIsSpeedUnsupported} from '../../../store/timer-selectors';
import {Button} from '../../common/Button';

interface RunButtonProps {
  isRunning: boolean;
  onStart: () => void;
  onStop: () => void;
}

/** Starts or stops the timer, or opens Connect if it cannot start. */
export function RunButton({
  isRunning,
  onStart,
  onStop,
}: RunButtonProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isConnected = useAppSelector(selectIsConnected);
  const isSpeedUnsupported = useAppSelector(selectIsSpeedUnsupported);
  if (isRunning) {
    return (
      <Button
        isLarge
        icon={Square}
        label={t('timers.run.stop')}
        onPress={onStop}
      />
    );
  }
  if (isConnected && !isSpeedUnsupported) {
    return (
      <Button
        isLarge
        icon={Play}
        label={t('timers.run.start')}
        onPress={onStart}
      />
    );
  }
  return (
    <Button
      isLarge
      icon={Plug}
      label={
        isConnected
          ? t('timers.run.noSpeed.action')
          : t('connect.connectAdapter')
      }
      onPress={() => navigation.navigate('Connect')}
    />
  );
}
