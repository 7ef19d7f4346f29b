import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {TimeRange} from '../../models/datalog';
import {moveTrimEdge} from '../../models/viewer/edit-form';
import {findFocusedChannel} from '../../models/viewer/preferences';
import {createTrimmedSamples} from '../../models/viewer/trimmed-samples';
import {RADIUS} from '../../stylesheets/layout';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {OverviewCurve} from '../chart/OverviewCurve';
import {
  Slider,
  SLIDER_THUMB_SIZE,
  type SliderThumb,
} from '../common/form/Slider';
import type {Viewer} from './use-viewer';

const ACCESSIBLE_STEP_MS = 1000;

interface TrimSliderProps {
  viewer: Viewer;
  trim: TimeRange;
  onChange: (trim: TimeRange) => void;
}

/** Two handles on an overview of the untrimmed datalog. */
export function TrimSlider({
  viewer: {datalog, samples, displayedChannels, formatTime},
  trim,
  onChange,
}: TrimSliderProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {durationMs} = datalog;
  const [overview] = useState(() => {
    const untrimmedDatalog = {
      ...datalog,
      trimStartMs: 0,
      trimEndMs: durationMs,
    };
    const {getCurve} = createTrimmedSamples(
      untrimmedDatalog,
      samples.storedSeries,
    );
    return {
      curve: getCurve(
        findFocusedChannel(displayedChannels) ?? datalog.channels[0],
      ),
      bounds: {start: 0, end: durationMs},
    };
  });

  function createThumb(edge: keyof TimeRange, label: string): SliderThumb {
    const moveEdge = (timeMs: number): void =>
      onChange(moveTrimEdge(trim, edge, timeMs, durationMs));
    return {
      label,
      valueText: formatTime(trim[edge]),
      fraction: trim[edge] / durationMs,
      onMove: fraction => moveEdge(fraction * durationMs),
      onStep: direction =>
        moveEdge(trim[edge] + direction * ACCESSIBLE_STEP_MS),
    };
  }

  return (
    <View>
      <View style={styles.overview}>
        <OverviewCurve {...overview} />
        <View
          style={[
            styles.window,
            {
              left: `${(100 * trim.startMs) / durationMs}%`,
              right: `${100 - (100 * trim.endMs) / durationMs}%`,
            },
          ]}
        />
      </View>
      <Slider
        testID="trim-slider"
        thumbs={[
          createThumb('startMs', t('viewer.edit.startHandle')),
          createThumb('endMs', t('viewer.edit.endHandle')),
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  // The slider's track forms the overview's bottom edge.
  overview: {
    height: 52,
    marginHorizontal: SLIDER_THUMB_SIZE / 2,
    marginBottom: -20,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.badge,
    borderTopRightRadius: RADIUS.badge,
    backgroundColor: colors.surface,
  },
  window: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.accent,
    backgroundColor: `${colors.accent}24`,
  },
}));
