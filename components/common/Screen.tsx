import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {layoutStyles, PAGE_MARGIN, SPACING} from '../../stylesheets/layout';
import {AppText} from './AppText';
import {HeaderBar} from './HeaderBar';
import {HeaderButton} from './HeaderButton';

interface ScreenProps {
  title: string;
  /** `HeaderButton`s. */
  actions?: ReactNode;
  /** Buttons that stay below the content. */
  footer?: ReactNode;
  /** Lifts the width limit, for charts and tiles. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** The frame of a stack screen: header, back button and safe areas. */
export function Screen({
  title,
  actions,
  footer,
  isFullWidth = false,
  children,
}: ScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={layoutStyles.fill}>
      <HeaderBar
        leading={
          <HeaderButton
            icon={ChevronLeft}
            label={t('common.actions.back')}
            onPress={navigation.goBack}
          />
        }
        trailing={actions}
      >
        <AppText
          variant="action"
          color="onBrand"
          role="heading"
          numberOfLines={1}
        >
          {title}
        </AppText>
      </HeaderBar>
      <SafeAreaView
        edges={['bottom', 'left', 'right']}
        style={layoutStyles.fill}
      >
        <View
          style={isFullWidth ? layoutStyles.fill : layoutStyles.contentColumn}
        >
          <View style={layoutStyles.fill}>{children}</View>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
