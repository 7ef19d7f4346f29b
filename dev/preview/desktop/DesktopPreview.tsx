import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useState, type ReactElement} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Chip} from '../../../components/common/Chip';
import {Wordmark} from '../../../components/common/Wordmark';
import {SPACING} from '../../../stylesheets/layout';
import {createThemedStyles} from '../../../stylesheets/theme-context';
import type {SimulatedAdapter} from '../../simulator/simulated-adapter';
import {PhoneFrame} from './PhoneFrame';
import {SimulatorPanel} from './SimulatorPanel';

const PANEL_WIDTH = 400;
const PANEL_GAP = 48;
const WINDOW_MARGIN = SPACING.lg;

/** The app at phone size, with the simulator's controls beside it. */
export function DesktopPreview(): ReactElement {
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const [adapter, setAdapter] = useState<SimulatedAdapter>();
  const [isLandscape, setIsLandscape] = useState(false);
  return (
    <View style={styles.page}>
      <PhoneFrame
        isLandscape={isLandscape}
        maxWidth={width - PANEL_WIDTH - PANEL_GAP - 2 * WINDOW_MARGIN}
        maxHeight={height - 2 * WINDOW_MARGIN}
        onLoad={appWindow => setAdapter(appWindow?.simulator)}
      />
      <ScrollView style={styles.panel}>
        <View style={styles.header}>
          <Wordmark />
          <Chip
            label="Rotate phone"
            trailingIcon={RotateCw}
            onPress={() => setIsLandscape(!isLandscape)}
          />
        </View>
        {adapter && <SimulatorPanel adapter={adapter} />}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: PANEL_GAP,
    padding: WINDOW_MARGIN,
    backgroundColor: colors.background,
  },
  panel: {flexGrow: 0, width: PANEL_WIDTH, maxHeight: '100%'},
  header: {flexDirection: 'row', justifyContent: 'space-between'},
}));
