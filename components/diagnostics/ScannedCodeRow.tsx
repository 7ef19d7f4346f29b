import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ScannedCode} from '../../models/diagnostics/scan-codes';
import {RADIUS, SPACING} from '../../stylesheets/layout';
import {useTheme} from '../../stylesheets/theme-context';
import {joinDetails} from '../../translation/formatter';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {ListRow} from '../common/ListRow';
import {TONE_COLORS, type Tone} from '../common/tones';
import {describeCode} from './scan-text';

interface ScannedCodeRowProps {
  scannedCode: ScannedCode;
  tone: Tone;
  isNew: boolean;
}

export function ScannedCodeRow({
  scannedCode: {code, ecu},
  tone,
  isNew,
}: ScannedCodeRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {content, fill} = TONE_COLORS[tone];
  return (
    <ListRow
      hasChevron
      title={describeCode(code)}
      subtitle={joinDetails(ecu.label, t('diagnostics.causesAndFixes'))}
      leading={
        <View style={[styles.code, {backgroundColor: colors[fill]}]}>
          <AppText variant="smallNumber" color={content}>
            {code}
          </AppText>
        </View>
      }
      trailing={isNew && <Badge tone="accent" label={t('diagnostics.new')} />}
      onPress={() => navigation.navigate('EngineCode', {code})}
    />
  );
}

const styles = StyleSheet.create({
  code: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADIUS.badge,
  },
});
