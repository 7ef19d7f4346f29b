import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getDtcCategory,
  getDtcScope,
} from '../../models/engine-codes/dtc-format';
import type {DtcMatch} from '../../models/engine-codes/dtc-search';
import {getDtcGuide} from '../../services/reference/dtc-catalogue';
import {joinDetails} from '../../translation/formatter';
import {EngineCodeRow} from './EngineCodeRow';
import {SEVERITY_TONES} from './severity-tones';

export function MatchRow({match}: {match: DtcMatch}): ReactElement {
  const {t} = useTranslation();
  const {code} = match;

  if ('guideId' in match) {
    const {severity} = getDtcGuide(match);
    return (
      <EngineCodeRow
        code={code}
        tone={SEVERITY_TONES[severity]}
        subtitle={t(`engineCodes.severities.${severity}.advice`)}
      />
    );
  }
  return (
    <EngineCodeRow
      code={code}
      tone="neutral"
      subtitle={joinDetails(
        t(`engineCodes.categories.${getDtcCategory(code)}`),
        t(`engineCodes.scopes.${getDtcScope(code)}.label`),
      )}
    />
  );
}
