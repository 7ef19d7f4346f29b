import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartLine from 'lucide-react-native/icons/chart-line';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Timer from 'lucide-react-native/icons/timer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {RADIUS, SPACING, TOUCH_TARGET_SIZE} from '../../stylesheets/layout';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {useWindowLayout} from '../common/use-window-layout';

const TAB_ICONS = {
  Logs: ChartLine,
  Groups: LayoutGrid,
  Diagnostics: Stethoscope,
  Timers: Timer,
  Lookups: BookOpen,
};

type TabName = keyof typeof TAB_ICONS;

export function TabBar({state, navigation}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isShort} = useWindowLayout();

  return (
    <SafeAreaView
      edges={['bottom', 'left', 'right']}
      role="tablist"
      style={styles.bar}
    >
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const label = t(`common.tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'onBrand' : 'onBrandInactive';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            style={[styles.tab, isShort && styles.inlineTab]}
            onPress={() => navigation.navigate(name)}
          >
            <View
              style={[styles.iconPill, isSelected && styles.selectedIconPill]}
            >
              <Icon icon={TAB_ICONS[name]} color={color} />
            </View>
            <AppText
              variant="smallLabel"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.brand,
  },
  tab: {
    flex: 1,
    maxWidth: 160,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
  },
  inlineTab: {flexDirection: 'row', gap: SPACING.xs},
  iconPill: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brand,
  },
  selectedIconPill: {backgroundColor: colors.brandHighlight},
}));
