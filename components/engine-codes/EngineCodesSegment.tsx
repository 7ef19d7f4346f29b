import type {TFunction} from 'i18next';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DtcMatch} from '../../models/engine-codes/dtc-search';
import {
  getCommonDtcDefinitions,
  getDtcDefinitions,
  getDtcSearch,
  getSystemName,
} from '../../services/reference/dtc-catalogue';
import {SectionedList} from '../common/list/SectionedList';
import {groupIntoSections, type Section} from '../common/list/sections';
import {NoMatches} from '../common/search/NoMatches';
import {SearchBar} from '../common/search/SearchBar';
import {useIndexPreload} from '../common/search/use-index-preload';
import {useSearchQuery} from '../common/search/use-search-query';
import {MatchRow} from './MatchRow';
import {SystemChips} from './SystemChips';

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

  useIndexPreload(getDtcSearch);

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
          <NoMatches
            title={t('engineCodes.search.noMatchesTitle')}
            message={t('engineCodes.search.noMatchesMessage')}
            resetLabel={t('engineCodes.search.browse')}
            onReset={clearQuery}
          />
        }
      />
    </>
  );
}
