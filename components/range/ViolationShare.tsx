import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Range} from '../../models/range';
import {
  calculateViolationShare,
  estimateViolationShare,
} from '../../models/range-editing/sample-distribution';
import {AppText} from '../common/AppText';
import type {RangeSamples} from './range-subject';

interface ViolationShareProps {
  samples: RangeSamples;
  range: Range;
}

export function ViolationShare({
  samples: {summaries, values},
  range,
}: ViolationShareProps): ReactElement {
  const {t} = useTranslation();
  const share = values
    ? calculateViolationShare(values, range)
    : estimateViolationShare(summaries, range);

  function describeShare(): string {
    if (share === 0) {
      return t('range.share.none');
    }
    if (share < 0.01) {
      return t('range.share.belowOnePercent');
    }
    return t(values ? 'range.share.exact' : 'range.share.estimated', {
      percentage: Math.round(100 * share),
    });
  }

  return (
    <AppText variant="caption" color="secondaryText">
      {describeShare()}
    </AppText>
  );
}
