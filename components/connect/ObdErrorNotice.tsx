import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ObdErrorKind} from '../../services/transport/obd-error';
import {Notice} from '../common/Notice';
import {useAnnouncement} from '../common/use-announcement';

interface ObdErrorNoticeProps {
  errorKind: ObdErrorKind;
  children?: ReactNode;
}

export function ObdErrorNotice({
  errorKind,
  children,
}: ObdErrorNoticeProps): ReactElement {
  const {t} = useTranslation();
  const title = t(`connect.errors.${errorKind}.title`);
  useAnnouncement(title);
  return (
    <Notice
      tone="danger"
      title={title}
      message={t(`connect.errors.${errorKind}.message`)}
    >
      {children}
    </Notice>
  );
}
