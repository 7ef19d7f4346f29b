import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../stylesheets/layout';
import {useTheme} from '../../stylesheets/theme-context';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon} from './Icon';
import {TONE_COLORS, type Tone} from './tones';

const TONE_ICONS = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone?: Tone;
  title?: string;
  message?: string;
  /** Buttons that offer the next step. */
  children?: ReactNode;
}

/** An inline explanation, warning or error. */
export function Notice({
  tone = 'neutral',
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  const {colors} = useTheme();
  const {content, fill} = TONE_COLORS[tone];
  return (
    <Card
      aria-live="polite"
      style={[
        styles.card,
        tone !== 'neutral' && {backgroundColor: colors[fill]},
      ]}
    >
      <View style={styles.row}>
        <Icon icon={TONE_ICONS[tone]} color={content} size={20} />
        <View style={styles.texts}>
          {title ? <AppText variant="strong">{title}</AppText> : null}
          {message ? <AppText variant="caption">{message}</AppText> : null}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
  row: {flexDirection: 'row', gap: 10},
  texts: {flex: 1, justifyContent: 'center', gap: 2},
});
