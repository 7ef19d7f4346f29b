import {createStaticNavigation, DefaultTheme} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type ReactElement} from 'react';
import {useTheme} from '../../stylesheets/theme-context';
import {OverlayHost} from '../shell/OverlayHost';
import {ConnectScreen} from '../connect/ConnectScreen';
import {DIAGNOSTICS_SCREENS} from '../diagnostics/screens';
import {ENGINE_CODE_SCREENS} from '../engine-codes/screens';
import {GROUP_SCREENS} from '../groups/screens';
import {IMPORT_SCREENS} from '../import/screens';
import {LOG_SCREENS} from '../logs/screens';
import {LOOKUP_SCREENS} from '../lookups/screens';
import {RecordScreen} from '../record/RecordScreen';
import {SETTINGS_SCREENS} from '../settings/screens';
import {TIMER_SCREENS} from '../timers/screens';
import {VIEWER_SCREENS} from '../viewer/screens';
import {HomeTabs} from './HomeTabs';

const RootStack = createNativeStackNavigator({
  layout: ({children}) => <OverlayHost>{children}</OverlayHost>,
  screenOptions: {
    // Each screen renders its header through `Screen` or `TabScreen`.
    headerShown: false,
    // The iOS 26 back swipe would compete with sliders and charts. The edge swipe remains.
    fullScreenGestureEnabled: false,
  },
  screens: {
    Home: HomeTabs,
    Connect: ConnectScreen,
    Record: RecordScreen,
    ...DIAGNOSTICS_SCREENS,
    ...ENGINE_CODE_SCREENS,
    ...GROUP_SCREENS,
    ...IMPORT_SCREENS,
    ...LOG_SCREENS,
    ...LOOKUP_SCREENS,
    ...SETTINGS_SCREENS,
    ...TIMER_SCREENS,
    ...VIEWER_SCREENS,
  },
});

type RootStackType = typeof RootStack;

// Types `useNavigation` from the screens' own props.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}

const Navigation = createStaticNavigation(RootStack);

export function RootNavigation(): ReactElement {
  const {name, colors} = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: name === 'dark',
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [name, colors],
  );
  return (
    <Navigation theme={navigationTheme} documentTitle={{enabled: false}} />
  );
}
