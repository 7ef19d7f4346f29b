import type {ReactElement} from 'react';
import {View} from 'react-native';
import {findGlossaryEntries} from '../../services/reference/dtc-catalogue';
import {layoutStyles} from '../../stylesheets/layout';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';

interface GlossaryCardProps {
  description: string;
}

/** Explains the locations and abbreviations that `description` uses. */
export function GlossaryCard({
  description,
}: GlossaryCardProps): ReactElement | null {
  const entries = findGlossaryEntries(description);
  if (entries.length === 0) {
    return null;
  }
  return (
    <Card style={layoutStyles.stack}>
      {entries.map(({term, meaning}) => (
        <View key={term} accessible>
          <AppText variant="label">{term}</AppText>
          <AppText variant="caption" color="secondaryText">
            {meaning}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
