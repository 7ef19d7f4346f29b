import type {ReactElement} from 'react';
import type {ColorName} from '../../stylesheets/themes';
import {AppText} from './AppText';

interface UnitSuffixProps {
  unit: string;
  color?: ColorName;
}

/** A unit in small type, nested at the end of an `AppText`. */
export function UnitSuffix({
  unit,
  color = 'secondaryText',
}: UnitSuffixProps): ReactElement {
  return <AppText variant="unit" color={color}>{` ${unit}`}</AppText>;
}
