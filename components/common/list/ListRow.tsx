import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layoutStyles, PAGE_MARGIN, SPACING} from '../../../stylesheets/layout';
import {createThemedStyles} from '../../../stylesheets/theme-context';
import type {ColorName} from '../../../stylesheets/themes';
import {AppText} from '../AppText';
import {Chevron} from '../Chevron';
import {Touchable, type TouchableProps} from '../Touchable';

export interface ListRowProps extends Omit<
  TouchableProps,
  'children' | 'style'
> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Buttons beside the row. Screen readers cannot reach a button inside another. */
  actions?: ReactNode;
  hasChevron?: boolean;
}

/** An edge-to-edge row above a hairline. It is a button if it has `onPress`. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  actions,
  hasChevron = false,
  ...touchableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const contentStyle = [
    styles.content,
    actions !== undefined && styles.contentBesideActions,
  ];
  const content = (
    <>
      {leading}
      <View style={layoutStyles.fill}>
        <AppText variant="strong" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondaryText" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Chevron />}
    </>
  );
  return (
    <View style={styles.row}>
      {touchableProps.onPress ? (
        <Touchable style={contentStyle} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {actions !== undefined && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 10,
  },
  contentBesideActions: {paddingRight: 0},
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
}));
