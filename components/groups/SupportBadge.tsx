import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PidSupport} from '../../models/ecu';
import {Badge} from '../common/Badge';
import type {Tone} from '../common/tones';

const SUPPORT_TONES: Record<PidSupport, Tone> = {
  supported: 'success',
  unsupported: 'neutral',
  unknown: 'warning',
};

export function SupportBadge({support}: {support: PidSupport}): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge
      label={t(`groups.support.${support}`)}
      tone={SUPPORT_TONES[support]}
    />
  );
}
