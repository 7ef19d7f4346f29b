import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DrivingRisk} from '../../models/engine-codes/dtc-guide';
import {layoutStyles, SPACING} from '../../stylesheets/layout';
import {useTheme} from '../../stylesheets/theme-context';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {TONE_COLORS} from '../common/tones';
import {SEVERITY_TONES} from './severity-tones';

const SEVERITY_ICONS = {
  low: CircleCheck,
  moderate: CircleAlert,
  high: TriangleAlert,
  critical: OctagonX,
};

/** Says how serious a code is and whether to keep driving. */
export function SeverityCard({
  severity,
  drivingAdvice,
}: DrivingRisk): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {content, fill} = TONE_COLORS[SEVERITY_TONES[severity]];
  const borderColor = colors[severity === 'critical' ? content : fill];
  return (
    <Card
      accessible
      style={[styles.card, {backgroundColor: colors[fill], borderColor}]}
    >
      <View style={styles.header}>
        <Icon icon={SEVERITY_ICONS[severity]} color={content} size={30} />
        <View style={layoutStyles.fill}>
          <AppText variant="label" color={content}>
            {t(`engineCodes.severities.${severity}.label`)}
          </AppText>
          <AppText variant="action">
            {t(`engineCodes.severities.${severity}.advice`)}
          </AppText>
        </View>
      </View>
      <AppText>{drivingAdvice}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, borderWidth: 2},
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
});
