import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  isClearSuccessful,
  type ClearResult,
} from '../../models/diagnostics/clear-result';
import {formatHex} from '../../models/hex';
import {RESPONSE_CODES} from '../../services/obd/diagnostics/negative-responses';
import {Notice} from '../common/Notice';

export function ClearNotices({result}: {result: ClearResult}): ReactElement {
  const {t} = useTranslation();
  const {refusals, returnedCodes, remainingCodes, isVerified} = result;
  if (isClearSuccessful(result)) {
    return (
      <Notice
        tone="success"
        title={t('diagnostics.clear.successTitle')}
        message={t('diagnostics.clear.successMessage')}
      />
    );
  }
  return (
    <>
      {refusals.map(({ecuLabel, responseCode}, index) => (
        <Notice
          key={index}
          tone="danger"
          title={t('diagnostics.clear.refusedTitle', {ecu: ecuLabel})}
          message={
            responseCode === RESPONSE_CODES.conditionsNotCorrect
              ? t('diagnostics.clear.refusedConditions')
              : t('diagnostics.clear.refusedOther', {
                  responseCode: formatHex(responseCode),
                })
          }
        />
      ))}
      {returnedCodes.length > 0 && (
        <Notice
          tone="warning"
          title={t('diagnostics.clear.returnedTitle', {
            codes: returnedCodes.join(', '),
          })}
          message={t('diagnostics.clear.returnedMessage')}
        />
      )}
      {remainingCodes.length > 0 && (
        <Notice
          tone="warning"
          title={t('diagnostics.clear.remainingTitle', {
            codes: remainingCodes.join(', '),
          })}
        />
      )}
      {!isVerified && (
        <Notice
          tone="warning"
          title={t('diagnostics.clear.unverifiedTitle')}
          message={t('diagnostics.clear.unverifiedMessage')}
        />
      )}
    </>
  );
}
