import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {findDtcDescription} from '../../services/reference/dtc-catalogue';
import {RADIUS, SPACING} from '../../stylesheets/layout';
import {useTheme} from '../../stylesheets/theme-context';
import {AppText} from '../common/AppText';
import {ListRow} from '../common/list/ListRow';
import {TONE_COLORS, type Tone} from '../common/tones';

interface EngineCodeRowProps {
  code: string;
  subtitle: string;
  tone: Tone;
}

/** A code with its description. It opens the code's page. */
export function EngineCodeRow({
  code,
  subtitle,
  tone,
}: EngineCodeRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {content, fill} = TONE_COLORS[tone];

  function openCode(): void {
    Keyboard.dismiss();
    navigation.navigate('EngineCode', {code});
  }

  return (
    <ListRow
      title={findDtcDescription(code) ?? t('engineCodes.noDescription')}
      subtitle={subtitle}
      leading={
        <View style={[styles.badge, {backgroundColor: colors[fill]}]}>
          <AppText variant="smallNumber" color={content}>
            {code}
          </AppText>
        </View>
      }
      hasChevron
      onPress={openCode}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 68,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
  },
});
