import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {RADIUS, SPACING} from '../../../stylesheets/layout';
import {createThemedStyles} from '../../../stylesheets/theme-context';
import {AppText} from '../AppText';
import {useAnnouncement} from '../use-announcement';

interface FieldFrameProps {
  label: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Puts a label above a control and its error below. */
export function FieldFrame({
  label,
  error,
  style,
  children,
}: FieldFrameProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={[styles.frame, style]}>
      <AppText variant="label" color="accent">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText variant="caption" color="danger" role="alert">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

/** The filled box around an input or a selected value. */
export const useFieldBoxStyles = createThemedStyles(({colors}) => ({
  box: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
}));

const styles = StyleSheet.create({
  frame: {gap: 6},
});
