import once from 'lodash-es/once';
import partition from 'lodash-es/partition';
import {SearchIndex} from '../search/search-index';
import type {Catalogue} from './catalogue';
import {filterEcus, filterVariants, type FitmentFilter} from './fitment-filter';
import type {RefEcu} from './schemas';
import {createVariantFields, ECU_FIELDS} from './search-fields';
import type {Variant} from './variant';

interface CatalogueMatches {
  ecus: RefEcu[];
  variants: Variant[];
  isBestMatchEcu: boolean;
}

export interface EcuMatch {
  ecu: RefEcu;
  /** The best matching vehicle, if the query describes a vehicle and not the ECU itself. */
  variant?: Variant;
}

/** Searches a catalogue. Each index is built on its first use. */
export class CatalogueSearch {
  private readonly getEcuIndex = once(
    () => new SearchIndex(this.catalogue.ecus, ECU_FIELDS),
  );

  private readonly getVariantIndex = once(() => {
    const [commonlyTuned, others] = partition(
      this.catalogue.variants,
      variant => variant.isCommonlyTuned,
    );
    return new SearchIndex(
      commonlyTuned.concat(others),
      createVariantFields(this.catalogue),
    );
  });

  constructor(private readonly catalogue: Catalogue) {}

  /** Builds the indexes now, so that the first keystroke does not have to. */
  buildIndexes(): void {
    this.getEcuIndex();
    this.getVariantIndex();
  }

  findVariants(query: string, minQuality?: number): Variant[] {
    return this.getVariantIndex().search(query, minQuality).items;
  }

  /** Returns the ECUs that match `query`, followed by those of the vehicles that match it. */
  findEcus(query: string): EcuMatch[] {
    const matchesByEcuId = new Map<string, EcuMatch>();
    for (const ecu of this.getEcuIndex().search(query).items) {
      matchesByEcuId.set(ecu.id, {ecu});
    }
    for (const variant of this.findVariants(query)) {
      for (const {ecuId} of this.catalogue.getVariantFitments(variant.id)) {
        if (!matchesByEcuId.has(ecuId)) {
          const ecu = this.catalogue.getEcu(ecuId);
          matchesByEcuId.set(ecuId, {ecu, variant});
        }
      }
    }
    return [...matchesByEcuId.values()];
  }

  findEcusAndVariants(query: string, filter: FitmentFilter): CatalogueMatches {
    const ecuResult = this.getEcuIndex().search(query);
    const variantResult = this.getVariantIndex().search(query);
    return {
      ecus: filterEcus(this.catalogue, ecuResult.items, filter),
      variants: filterVariants(this.catalogue, variantResult.items, filter),
      isBestMatchEcu: ecuResult.bestScore >= variantResult.bestScore,
    };
  }
}
