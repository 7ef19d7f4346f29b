import type {TFunction} from 'i18next';
import SearchX from 'lucide-react-native/icons/search-x';
import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DtcMatch} from '../../models/engine-codes/dtc-search';
import {
  getCommonDtcDefinitions,
  getDtcDefinitions,
  getDtcSearch,
  getSystemName,
} from '../../services/reference/dtc-catalogue';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {SearchBar} from '../lookups/shared/SearchBar';
import {SectionedList} from '../lookups/shared/SectionedList';
import {groupIntoSections, type Section} from '../lookups/shared/sections';
import {useSearchQuery} from '../lookups/shared/use-search-query';
import {MatchRow} from './MatchRow';
import {SystemChips} from './SystemChips';

/** Builds the search index after the first frame and before the first keystroke. */
const INDEX_DELAY_MS = 300;

function buildSections(
  query: string,
  systemId: string | null,
  t: TFunction,
): Section<DtcMatch>[] {
  if (!query && !systemId) {
    return groupIntoSections(getCommonDtcDefinitions(), definition =>
      getSystemName(definition.systemId),
    );
  }
  const items = query
    ? getDtcSearch().findMatches(query)
    : getDtcDefinitions().filter(
        definition => definition.systemId === systemId,
      );
  return [{title: t('engineCodes.codeCount', {count: items.length}), items}];
}

/** Lists the common codes or one system's codes. A query searches every system. */
export function EngineCodesSegment(): ReactElement {
  const {t} = useTranslation();
  const {query, fieldProps, clearQuery} = useSearchQuery();
  const [systemId, setSystemId] = useState<string | null>(null);
  const sections = useMemo(
    () => buildSections(query, systemId, t),
    [query, systemId, t],
  );

  useEffect(() => {
    const timer = setTimeout(getDtcSearch, INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <SearchBar
        placeholder={t('engineCodes.search.placeholder')}
        {...fieldProps}
      />
      <SectionedList
        sections={sections}
        renderItem={match => <MatchRow match={match} />}
        header={
          query ? null : (
            <SystemChips systemId={systemId} onChange={setSystemId} />
          )
        }
        emptyState={
          <EmptyState
            icon={SearchX}
            title={t('engineCodes.search.noMatchesTitle')}
            message={t('engineCodes.search.noMatchesMessage')}
          >
            <Button
              variant="secondary"
              label={t('engineCodes.search.browse')}
              onPress={clearQuery}
            />
          </EmptyState>
        }
      />
    </>
  );
}
