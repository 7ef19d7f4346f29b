import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../../stylesheets/layout';
import {useTheme} from '../../stylesheets/theme-context';
import {AppText} from './AppText';
import {TONE_COLORS, type Tone} from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({label, tone = 'neutral'}: BadgeProps): ReactElement {
  const {colors} = useTheme();
  const {content, fill} = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[fill]}]}>
      <AppText variant="smallLabel" color={content} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
  },
});
