import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {DiagnosticsScreen} from '../diagnostics/DiagnosticsScreen';
import {GroupsScreen} from '../groups/GroupsScreen';
import {LogsScreen} from '../logs/LogsScreen';
import {LookupsScreen} from '../lookups/LookupsScreen';
import {TimersScreen} from '../timers/TimersScreen';
import {TabBar} from './TabBar';

export const HomeTabs = createBottomTabNavigator({
  tabBar: props => <TabBar {...props} />,
  screenOptions: {headerShown: false},
  screens: {
    Logs: LogsScreen,
    Groups: GroupsScreen,
    Diagnostics: DiagnosticsScreen,
    Timers: TimersScreen,
    Lookups: LookupsScreen,
  },
});
