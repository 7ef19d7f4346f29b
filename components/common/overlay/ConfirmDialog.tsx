import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ModalProps} from 'react-native';
import Dialog from 'react-native-dialog';
import {RADIUS} from '../../../stylesheets/layout';
import {createThemedStyles} from '../../../stylesheets/theme-context';
import {DialogCard} from './DialogCard';

// Without this, iOS rotates to portrait while the dialog is open.
const MODAL_PROPS: ModalProps = {
  supportedOrientations: ['portrait', 'landscape'],
};

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Open for as long as it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Dialog.Container
      {...MODAL_PROPS}
      visible
      useNativeDriver
      onBackdropPress={onCancel}
      onRequestClose={onCancel}
      contentStyle={[styles.container, styles.background]}
      blurStyle={styles.background}
      headerStyle={styles.emptyHeader}
    >
      <DialogCard
        title={title}
        message={message}
        buttons={[
          {
            variant: 'secondary',
            label: cancelLabel ?? t('common.actions.cancel'),
            onPress: onCancel,
          },
          {
            variant: isDestructive ? 'danger' : 'primary',
            label: confirmLabel,
            onPress: onConfirm,
          },
        ]}
      />
    </Dialog.Container>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {width: 'auto', margin: 0, padding: 0, borderRadius: RADIUS.sheet},
  background: {backgroundColor: colors.surface},
  emptyHeader: {margin: 0},
}));
