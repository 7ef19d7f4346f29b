import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ModalProps} from 'react-native';
import Dialog from 'react-native-dialog';
import {RADIUS, SPACING} from '../../../stylesheets/layout';
import {createThemedStyles} from '../../../stylesheets/theme-context';
import {AppText} from '../AppText';
import {Button} from '../Button';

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
  /** Without it, the dialog is an alert with one button. */
  onCancel?: () => void;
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
      onRequestClose={onCancel ?? onConfirm}
      contentStyle={styles.dialog}
      blurStyle={styles.background}
      headerStyle={styles.emptyHeader}
    >
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.buttons}>
        {onCancel && (
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.actions.cancel')}
            onPress={onCancel}
            style={styles.button}
          />
        )}
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={onConfirm}
          style={styles.button}
        />
      </View>
    </Dialog.Container>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  dialog: {
    width: 320,
    margin: 0,
    padding: 20,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  background: {backgroundColor: colors.surface},
  emptyHeader: {margin: 0},
  message: {marginTop: SPACING.sm, marginBottom: 20},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1, minWidth: 120},
}));
