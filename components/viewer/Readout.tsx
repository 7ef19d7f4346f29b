import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {DisplayedChannel} from '../../models/viewer/preferences';
import {SPACING, TOUCH_TARGET_SIZE} from '../../stylesheets/layout';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {ReadoutFrame} from './ReadoutFrame';
import {ReadoutValue, type ReadoutValueProps} from './ReadoutValue';

interface ReadoutProps extends DisplayedChannel, ReadoutValueProps {
  onToggleLine: () => void;
  onEditRange: () => void;
}

/** A channel's value at the cursor. The focused readout also has the button that edits its range. */
export function Readout({
  colorIndex,
  isVisible,
  onToggleLine,
  onEditRange,
  ...valueProps
}: ReadoutProps): ReactElement {
  const {t} = useTranslation();
  const {channel, isFocused} = valueProps;
  return (
    <ReadoutFrame
      channel={channel}
      colorIndex={colorIndex}
      isVisible={isVisible}
      isFocused={isFocused}
      onToggleLine={onToggleLine}
    >
      <ReadoutValue {...valueProps} />
      {isFocused && (
        <Touchable
          aria-label={t('viewer.readout.editRange', {name: channel.name})}
          onPress={onEditRange}
          style={styles.rangeButton}
        >
          <Icon icon={SlidersHorizontal} color="secondaryText" size={17} />
        </Touchable>
      )}
    </ReadoutFrame>
  );
}

const styles = StyleSheet.create({
  // Overlaps the end of the value's row, so that the name above keeps its width.
  rangeButton: {
    position: 'absolute',
    top: 0,
    right: TOUCH_TARGET_SIZE - SPACING.xs,
    bottom: 0,
    width: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingBottom: 5,
  },
});
