import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {RADIUS, SPACING} from '../../stylesheets/layout';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {useWindowLayout} from './use-window-layout';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Buttons that offer the next step. */
  children?: ReactNode;
}

/** Fills a screen or list that has nothing to show, or that failed to load. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const {isShort} = useWindowLayout();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {!isShort && (
        <View style={styles.iconCircle}>
          <Icon icon={icon} color="accent" size={34} />
        </View>
      )}
      <AppText variant="heading" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  iconCircle: {
    marginBottom: SPACING.sm,
    padding: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
  text: {maxWidth: 340, textAlign: 'center'},
  actions: {
    width: '100%',
    maxWidth: 280,
    marginTop: SPACING.md,
    gap: SPACING.sm,
  },
}));
