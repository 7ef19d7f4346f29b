import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AlertMessage} from '../../store/messages-slice';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {DialogCard} from '../common/overlay/DialogCard';
import {useModalOverlay} from '../common/overlay/use-modal-overlay';
import {useAnnouncement} from '../common/use-announcement';

interface AlertOverlayProps extends AlertMessage {
  onDismiss: () => void;
}

/**
 * Not a native modal: an alert can arrive while a dialog or the share sheet is open,
 * and iOS would then never present it, but would still let it block every touch.
 */
export function AlertOverlay({
  title,
  message,
  onDismiss,
}: AlertOverlayProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  useModalOverlay(onDismiss);
  useAnnouncement(title);
  return (
    <View
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    >
      <DialogCard
        title={title}
        message={message}
        buttons={[{label: t('common.actions.ok'), onPress: onDismiss}]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
}));
