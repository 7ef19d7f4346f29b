import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  SPACING,
  TOUCH_TARGET_SIZE,
  layoutStyles,
} from '../../stylesheets/layout';
import {joinDetails} from '../../translation/formatter';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';
import {Touchable} from '../common/Touchable';
import {useWindowLayout} from '../common/use-window-layout';
import {useDatalogFacts} from './use-datalog-facts';
import type {Viewer} from './use-viewer';
import type {SheetRequest} from './ViewerSheet';

interface SummaryBarProps {
  viewer: Viewer;
  onOpenSheet: (request: SheetRequest) => void;
}

/** Where the datalog comes from and what is wrong with it, above the chart. */
export function SummaryBar({
  viewer: {datalog},
  onOpenSheet,
}: SummaryBarProps): ReactElement {
  const {t} = useTranslation();
  const {isLandscape} = useWindowLayout();
  const facts = useDatalogFacts(datalog);
  const violationCount = datalog.summary?.violationCount ?? 0;
  const skippedCount = datalog.skippedPids.length;
  const warning = joinDetails(
    facts.earlyStop && t('viewer.details.stoppedEarly'),
    skippedCount > 0 && t('viewer.details.skipped', {count: skippedCount}),
  );

  return (
    <View style={styles.bar}>
      <Touchable
        accessibilityHint={t('viewer.details.title')}
        onPress={() => onOpenSheet({name: 'details'})}
        style={[styles.touchTarget, layoutStyles.fill]}
      >
        <View style={styles.titleRow}>
          <AppText
            variant="caption"
            numberOfLines={1}
            style={layoutStyles.shrink}
          >
            {joinDetails(facts.vehicle, facts.startedAt)}
          </AppText>
          <Icon icon={ChevronDown} color="secondaryText" size={14} />
        </View>
        <AppText
          variant="caption"
          color={warning ? 'warning' : 'secondaryText'}
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {warning || joinDetails(facts.sampleRate, datalog.calibrationIds[0])}
        </AppText>
      </Touchable>
      {violationCount > 0 && !isLandscape && (
        <Touchable
          onPress={() => onOpenSheet({name: 'events', kind: 'violation'})}
          style={styles.touchTarget}
        >
          <Badge
            tone="danger"
            label={t('viewer.outOfRange', {count: violationCount})}
          />
        </Touchable>
      )}
      <IconButton
        icon={ListChecks}
        label={t('viewer.channels.title')}
        color="accent"
        onPress={() => onOpenSheet({name: 'channels'})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  touchTarget: {minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center'},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});
