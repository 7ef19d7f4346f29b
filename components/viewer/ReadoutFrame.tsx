import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DisplayedChannel} from '../../models/viewer/preferences';
import {RADIUS, TOUCH_TARGET_SIZE} from '../../stylesheets/layout';
import {createThemedStyles, useTheme} from '../../stylesheets/theme-context';
import {Touchable} from '../common/Touchable';

/** The padding that keeps a readout's content clear of the eye. */
export const READOUT_PADDING = {paddingLeft: 9, paddingRight: 33};

interface ReadoutFrameProps extends DisplayedChannel {
  onToggleLine: () => void;
  children: ReactNode;
}

/** A tile that is outlined while its channel is focused, with the eye that toggles its line. */
export function ReadoutFrame({
  channel,
  colorIndex,
  isVisible,
  isFocused,
  onToggleLine,
  children,
}: ReadoutFrameProps): ReactElement {
  const {t} = useTranslation();
  const {colors, seriesColors} = useTheme();
  const styles = useStyles();
  const color = seriesColors[colorIndex];
  return (
    <View style={[styles.tile, isFocused && {borderColor: color}]}>
      {children}
      <Touchable
        role="switch"
        aria-label={t('viewer.readout.showLine', {name: channel.name})}
        aria-checked={isVisible}
        onPress={onToggleLine}
        style={styles.eyeButton}
      >
        {isVisible ? (
          <Eye color={color} size={18} />
        ) : (
          <EyeOff color={colors.secondaryText} size={18} />
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  tile: {
    borderWidth: 1,
    borderRadius: RADIUS.tile,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  eyeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 9,
  },
}));
