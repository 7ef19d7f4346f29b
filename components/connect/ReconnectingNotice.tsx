import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Interruption} from '../../services/obd/polling/link-watchdog';
import {Notice} from '../common/Notice';

interface ReconnectingNoticeProps {
  interruption: Interruption;
}

export function ReconnectingNotice({
  interruption,
}: ReconnectingNoticeProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Notice
      tone="warning"
      title={t('connect.reconnecting', {
        seconds: interruption.remainingSeconds,
      })}
      message={
        interruption.isIgnitionOff
          ? t('connect.errors.ignitionOff.title')
          : t('connect.errors.timeout.title')
      }
    />
  );
}
