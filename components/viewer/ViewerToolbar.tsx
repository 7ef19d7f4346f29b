import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import GitCompare from 'lucide-react-native/icons/git-compare-arrows';
import Pencil from 'lucide-react-native/icons/pencil';
import Sigma from 'lucide-react-native/icons/sigma';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {AppText} from '../common/AppText';
import {HeaderButton} from '../common/HeaderButton';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import type {SheetRequest} from './ViewerSheet';

interface ViewerToolbarProps {
  datalogId: string;
  /** Shows icons only, for a window that is too short for a bar. */
  isInHeader: boolean;
  onOpenSheet: (request: SheetRequest) => void;
}

export function ViewerToolbar({
  datalogId,
  isInHeader,
  onOpenSheet,
}: ViewerToolbarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const tools = [
    {
      label: t('viewer.events.title'),
      icon: Flag,
      onPress: () => onOpenSheet({name: 'events'}),
    },
    {
      label: t('viewer.statistics.title'),
      icon: Sigma,
      onPress: () => onOpenSheet({name: 'statistics'}),
    },
    {
      label: t('compare.title'),
      icon: GitCompare,
      onPress: () => navigation.navigate('Compare', {datalogId}),
    },
    {
      label: t('viewer.sync.title'),
      icon: Gauge,
      onPress: () => onOpenSheet({name: 'dynoSync'}),
    },
    {
      label: t('common.actions.edit'),
      icon: Pencil,
      onPress: () => onOpenSheet({name: 'edit'}),
    },
  ];

  if (isInHeader) {
    return (
      <>
        {tools.map(tool => (
          <HeaderButton key={tool.label} {...tool} />
        ))}
      </>
    );
  }
  return (
    <View style={styles.bar}>
      {tools.map(({label, icon, onPress}) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={onPress}
          style={styles.tool}
        >
          <Icon icon={icon} color="accent" />
          <AppText variant="smallLabel" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  tool: {
    flex: 1,
    maxWidth: 140,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
