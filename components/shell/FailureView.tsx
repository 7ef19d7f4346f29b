import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SafeAreaView} from 'react-native-safe-area-context';
import {getErrorMessage} from '../../services/errors';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {HeaderBar} from '../common/HeaderBar';
import {Wordmark} from '../common/Wordmark';

interface FailureViewProps {
  title: string;
  message: string;
  error: unknown;
  onRetry: () => void;
}

export function FailureView({
  title,
  message,
  error,
  onRetry,
}: FailureViewProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView edges={['bottom']} style={styles.page}>
      <HeaderBar>
        <Wordmark />
      </HeaderBar>
      <EmptyState
        icon={TriangleAlert}
        title={title}
        message={`${message}\n\n${getErrorMessage(error)}`}
      >
        <Button label={t('common.actions.retry')} onPress={onRetry} />
      </EmptyState>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  page: {flex: 1, backgroundColor: colors.background},
}));
