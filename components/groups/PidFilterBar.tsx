import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {PidFilter} from '../../models/groups/pid-search';
import {pidCategorySchema} from '../../models/pid-catalogue';
import {PAGE_MARGIN, SPACING} from '../../stylesheets/layout';
import {Chip} from '../common/Chip';
import {ChipRow} from '../common/ChipRow';
import {SearchField} from '../common/SearchField';

interface PidFilterBarProps {
  filter: PidFilter;
  hasScan: boolean;
  onChange: (changes: Partial<PidFilter>) => void;
}

export function PidFilterBar({
  filter,
  hasScan,
  onChange,
}: PidFilterBarProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <SearchField
        placeholder={t('groups.picker.search')}
        value={filter.query}
        onChangeText={query => onChange({query})}
        style={styles.searchField}
      />
      <ChipRow>
        <Chip
          label={t('groups.picker.all')}
          isSelected={filter.category === null && !filter.isSupportedOnly}
          onPress={() => onChange({category: null, isSupportedOnly: false})}
        />
        {hasScan && (
          <Chip
            label={t('groups.support.supported')}
            isSelected={filter.isSupportedOnly}
            onPress={() => onChange({isSupportedOnly: !filter.isSupportedOnly})}
          />
        )}
        {pidCategorySchema.options.map(category => (
          <Chip
            key={category}
            label={t(`groups.categories.${category}`)}
            isSelected={category === filter.category}
            onPress={() =>
              onChange({
                category: category === filter.category ? null : category,
              })
            }
          />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  searchField: {
    marginHorizontal: PAGE_MARGIN,
    marginTop: SPACING.md,
    marginBottom: SPACING.xs,
  },
});
