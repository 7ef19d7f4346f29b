import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ObdErrorKind} from '../../services/transport/obd-error';
import {Notice} from '../common/Notice';

interface ObdErrorNoticeProps {
  errorKind: ObdErrorKind;
  children?: ReactNode;
}

export function ObdErrorNotice({
  errorKind,
  children,
}: ObdErrorNoticeProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Notice
      tone="danger"
      title={t(`connect.errors.${errorKind}.title`)}
      message={t(`connect.errors.${errorKind}.message`)}
    >
      {children}
    </Notice>
  );
}
