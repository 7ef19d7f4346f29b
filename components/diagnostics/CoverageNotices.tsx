import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  isScanComplete,
  listDistinctCodes,
} from '../../models/diagnostics/scan-codes';
import type {EcuReport} from '../../models/dtc-scan';
import {PAGE_MARGIN} from '../../stylesheets/layout';
import {AppText} from '../common/AppText';
import {Notice} from '../common/Notice';
import {describeMissingLists, summarizeCodes} from './scan-text';

/** Says which code lists a scan lacks, or that it read them all and found nothing. */
export function CoverageNotices({ecus}: {ecus: EcuReport[]}): ReactElement {
  const {t} = useTranslation();
  const isComplete = isScanComplete(ecus);
  const unsupportedText = describeMissingLists(ecus, 'unsupported');
  return (
    <>
      {!isComplete && (
        <View style={styles.item}>
          <Notice
            tone="danger"
            title={t('diagnostics.incomplete')}
            message={describeMissingLists(ecus, 'failed')}
          />
        </View>
      )}
      {isComplete && listDistinctCodes(ecus).length === 0 && (
        <View style={styles.item}>
          <Notice
            tone="success"
            title={summarizeCodes(ecus)}
            message={t('diagnostics.ecusRead', {
              ecus: ecus.map(({label}) => label).join(', '),
            })}
          />
        </View>
      )}
      {unsupportedText !== undefined && (
        <AppText variant="caption" color="secondaryText" style={styles.item}>
          {unsupportedText}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: {paddingHorizontal: PAGE_MARGIN, paddingTop: 10},
});
