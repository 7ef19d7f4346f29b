import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layoutStyles, SPACING} from '../../stylesheets/layout';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';

interface GuideSectionProps {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

export function GuideSection({
  icon,
  title,
  children,
}: GuideSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={layoutStyles.row}>
        <Icon icon={icon} color="accent" size={18} />
        <AppText
          variant="action"
          color="accent"
          role="heading"
          style={layoutStyles.fill}
        >
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.sm, paddingTop: SPACING.xs},
});
