import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PidFilter} from '../../models/groups/pid-search';
import {pidCategorySchema} from '../../models/pid-catalogue';
import {Chip} from '../common/Chip';
import {ChipRow} from '../common/ChipRow';
import {SearchBar} from '../common/search/SearchBar';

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
      <SearchBar
        placeholder={t('groups.picker.search')}
        value={filter.query}
        onChangeText={query => onChange({query})}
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
