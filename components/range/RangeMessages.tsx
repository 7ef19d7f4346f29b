import uniq from 'lodash-es/uniq';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, TextStyle} from 'react-native';
import type {Interval} from '../../models/interval';
import {LIMIT_NAMES} from '../../models/range';
import {findUnreachableLimits} from '../../models/range-editing/range-axis';
import type {
  LimitFormat,
  ParsedRange,
} from '../../models/range-editing/range-fields';
import {useFormatter} from '../../translation/formatter-context';
import {AppText} from '../common/AppText';

interface RangeMessagesProps {
  parsedRange: ParsedRange;
  reportableRange: Interval;
  format: LimitFormat;
  style?: StyleProp<TextStyle>;
}

/** The errors of a range's fields or, for a valid range, a warning about each unreachable limit. */
export function RangeMessages({
  parsedRange: {isValid, range, errors},
  reportableRange,
  format,
  style,
}: RangeMessagesProps): ReactElement | null {
  const {t} = useTranslation();
  const formatter = useFormatter();

  function listErrors(): string[] {
    return LIMIT_NAMES.flatMap(limitName => {
      const error = errors[limitName];
      if (error === 'notOrdered') {
        return t('range.notOrdered');
      }
      return error
        ? `${t(`range.${limitName}`)}: ${t(`common.numberErrors.${error}`)}`
        : [];
    });
  }

  function listWarnings(): string[] {
    return findUnreachableLimits(range, reportableRange, format).map(
      limitName =>
        t('range.unreachable', {
          limit: t(`range.${limitName}`),
          interval: formatter.formatInterval(
            reportableRange,
            format,
            format.units,
          ),
        }),
    );
  }

  const messages = isValid ? listWarnings() : uniq(listErrors());
  if (messages.length === 0) {
    return null;
  }
  return (
    <AppText
      variant="caption"
      color={isValid ? 'warning' : 'danger'}
      role="alert"
      style={style}
    >
      {messages.join('\n')}
    </AppText>
  );
}
