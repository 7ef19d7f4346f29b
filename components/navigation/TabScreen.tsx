import {useNavigation} from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {layoutStyles, PAGE_MARGIN, SPACING} from '../../stylesheets/layout';
import {AppText} from '../common/AppText';
import {HeaderBar} from '../common/HeaderBar';
import {HeaderButton} from '../common/HeaderButton';
import {useWindowLayout} from '../common/use-window-layout';
import {Wordmark} from '../common/Wordmark';
import {AdapterStatusChip} from '../connect/AdapterStatusChip';
import {RecordingBanner} from '../record/RecordingBanner';

interface TabScreenProps {
  title: string;
  children: ReactNode;
}

/** The frame of a Home tab: wordmark, Settings, title and adapter status. */
export function TabScreen({title, children}: TabScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isShort} = useWindowLayout();

  return (
    <View style={layoutStyles.fill}>
      <HeaderBar
        leading={isShort && <AdapterStatusChip />}
        trailing={
          <HeaderButton
            icon={Settings}
            label={t('common.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        }
      >
        <Wordmark />
      </HeaderBar>
      <SafeAreaView edges={['left', 'right']} style={layoutStyles.fill}>
        <RecordingBanner />
        <View style={layoutStyles.contentColumn}>
          <View style={styles.titleRow}>
            {!isShort && (
              <>
                <AppText variant="title" color="accent" role="heading">
                  {title}
                </AppText>
                <AdapterStatusChip />
              </>
            )}
          </View>
          {children}
        </View>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
});
