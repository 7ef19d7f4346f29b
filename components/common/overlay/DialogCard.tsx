import type {ReactElement} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {RADIUS, SPACING} from '../../../stylesheets/layout';
import {createThemedStyles} from '../../../stylesheets/theme-context';
import {AppText} from '../AppText';
import {Button, type ButtonProps} from '../Button';
import {useWindowLayout} from '../use-window-layout';

const MAX_HEIGHT_FRACTION = 0.8;

interface DialogCardProps {
  title: string;
  message: string;
  buttons: ButtonProps[];
}

export function DialogCard({
  title,
  message,
  buttons,
}: DialogCardProps): ReactElement {
  const styles = useStyles();
  const {isShort} = useWindowLayout();
  const maxHeight = MAX_HEIGHT_FRACTION * useWindowDimensions().height;
  return (
    <View style={[styles.card, isShort && styles.wideCard, {maxHeight}]}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <ScrollView alwaysBounceVertical={false} style={styles.message}>
        <AppText color="secondaryText">{message}</AppText>
      </ScrollView>
      <View style={styles.buttons}>
        {buttons.map(button => (
          <Button key={button.label} {...button} style={styles.button} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    width: 320,
    padding: 20,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wideCard: {width: 480},
  message: {flexGrow: 0, marginTop: SPACING.sm, marginBottom: 20},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1, minWidth: 120},
}));
