import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {layoutStyles, RADIUS, SPACING} from '../../stylesheets/layout';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {AppText} from '../common/AppText';
import {Chevron} from '../common/Chevron';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

interface ChoiceCardProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function ChoiceCard({
  icon,
  title,
  subtitle,
  isSelected,
  onPress,
}: ChoiceCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Icon icon={icon} color="accent" size={28} />
      <View style={layoutStyles.fill}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {subtitle}
        </AppText>
      </View>
      <Chevron />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.tile,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedCard: {borderColor: colors.accent},
}));
