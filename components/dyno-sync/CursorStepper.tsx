import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {findAdjacentX, findPointAtX} from '../../models/chart/curve';
import {getFractionAtX, getXAtFraction} from '../../models/chart/x-interval';
import {findFocusedChannel} from '../../models/viewer/preferences';
import {listTrimmedTriggers} from '../../models/viewer/triggers';
import {PAGE_MARGIN} from '../../stylesheets/layout';
import {useFormatter} from '../../translation/formatter-context';
import {useCursorX, useViewport} from '../chart/chart-controller';
import {AppText} from '../common/AppText';
import {Chip} from '../common/Chip';
import {ChipRow} from '../common/ChipRow';
import {Slider} from '../common/form/Slider';
import {Icon} from '../common/Icon';
import type {Viewer} from '../viewer/use-viewer';
import {Stepper} from './Stepper';

/** Moves the cursor while the sheet keeps touches from the chart. */
export function CursorStepper({viewer}: {viewer: Viewer}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {datalog, controller, samples, units} = viewer;
  const cursorMs = useCursorX(controller);
  const viewport = useViewport(controller);
  const channel =
    findFocusedChannel(viewer.displayedChannels) ?? datalog.channels[0];
  const curve = samples.getCurve(channel);
  const point = findPointAtX(curve, cursorMs);
  const time = formatter.formatSeconds(cursorMs, 2);

  return (
    <View>
      <Stepper
        previous={{
          label: t('viewer.chart.previousSample'),
          timeMs: findAdjacentX(curve, cursorMs, -1),
        }}
        next={{
          label: t('viewer.chart.nextSample'),
          timeMs: findAdjacentX(curve, cursorMs, 1),
        }}
        onSelect={timeMs => controller.jumpToX(timeMs)}
      >
        <AppText variant="strong">{t('viewer.sync.position', {time})}</AppText>
        {point && (
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {`${channel.name} ${formatter.formatValueWithUnit(point.value, channel, units)}`}
          </AppText>
        )}
      </Stepper>
      <Slider
        thumbs={[
          {
            label: t('viewer.sync.triggerName'),
            valueText: time,
            fraction: getFractionAtX(viewport, cursorMs),
            onMove: fraction =>
              controller.moveCursor(getXAtFraction(viewport, fraction)),
            onStep: direction => controller.stepCursor(curve, direction),
          },
        ]}
      />
      <View style={styles.triggers}>
        <ChipRow>
          {listTrimmedTriggers(datalog).map(({id, label, timeMs}) => (
            <Chip
              key={id}
              label={label}
              isSelected={timeMs === cursorMs}
              leading={
                <Icon
                  icon={Flag}
                  color={timeMs === cursorMs ? 'onAccent' : 'warning'}
                  size={14}
                />
              }
              onPress={() => controller.jumpToX(timeMs)}
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  triggers: {marginHorizontal: -PAGE_MARGIN},
});
