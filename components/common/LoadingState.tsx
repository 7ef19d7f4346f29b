import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {layoutStyles, SPACING} from '../../stylesheets/layout';
import {useTheme} from '../../stylesheets/theme-context';
import {AppText} from './AppText';
import {ProgressBar} from './ProgressBar';

interface LoadingStateProps {
  message: string;
  /** From 0 to 1. Without it, a spinner is shown. */
  progress?: number;
  /** A Cancel button. */
  children?: ReactNode;
}

export function LoadingState({
  message,
  progress,
  children,
}: LoadingStateProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.container}>
      <View
        accessible
        role="progressbar"
        aria-label={message}
        style={layoutStyles.stack}
      >
        {progress === undefined ? (
          <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        ) : (
          <ProgressBar fraction={progress} />
        )}
        <AppText color="secondaryText" style={layoutStyles.centeredText}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
});
