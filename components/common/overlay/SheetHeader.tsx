import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {layoutStyles} from '../../../stylesheets/layout';
import {AppText} from '../AppText';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** A badge or a button beside the title. */
  accessory?: ReactNode;
}

export function SheetHeader({
  title,
  subtitle,
  accessory,
}: SheetHeaderProps): ReactElement {
  return (
    <View style={[layoutStyles.row, layoutStyles.pageMargin]}>
      <View style={layoutStyles.fill}>
        <AppText variant="heading" role="heading" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {accessory}
    </View>
  );
}
