import groupBy from 'lodash-es/groupBy';
import keyBy from 'lodash-es/keyBy';
import type {
  CatalogueData,
  EcuSeries,
  MeasuredCurve,
  RefEcu,
  RefVehicle,
} from './schemas';
import {
  getVariantKey,
  hasSameEngine,
  mergeFitments,
  type Variant,
} from './variant';

/** The bundled vehicles and ECUs, and the relations between them. Lists keep the order of the data files. */
export class Catalogue {
  readonly ecus: RefEcu[];
  readonly variants: Variant[] = [];
  private readonly ecusById: Record<string, RefEcu>;
  private readonly seriesById: Record<string, EcuSeries>;
  private readonly fitmentsByEcuId: Record<string, RefVehicle[]>;
  private readonly fitmentsByRefVehicleId = new Map<string, RefVehicle[]>();
  private readonly curvesByRefVehicleId = new Map<string, MeasuredCurve>();

  constructor({refVehicles, ecus, ecuSeries, measuredCurves}: CatalogueData) {
    this.ecus = ecus;
    this.ecusById = keyBy(ecus, ecu => ecu.id);
    this.seriesById = keyBy(ecuSeries, series => series.id);
    this.fitmentsByEcuId = groupBy(refVehicles, fitment => fitment.ecuId);
    for (const fitments of Object.values(groupBy(refVehicles, getVariantKey))) {
      this.variants.push(mergeFitments(fitments));
      for (const {id} of fitments) {
        this.fitmentsByRefVehicleId.set(id, fitments);
      }
    }
    for (const curve of measuredCurves) {
      for (const id of curve.refVehicleIds) {
        this.curvesByRefVehicleId.set(id, curve);
      }
    }
  }

  getEcu(ecuId: string): RefEcu {
    const ecu = this.ecusById[ecuId];
    if (!ecu) {
      throw new Error(`ECU is not in the catalogue (ecuId=${ecuId})`);
    }
    return ecu;
  }

  findSeries({seriesId}: RefEcu): EcuSeries | undefined {
    return seriesId ? this.seriesById[seriesId] : undefined;
  }

  /** Returns the other ECUs of the same series. */
  getRelatedEcus({id, seriesId}: RefEcu): RefEcu[] {
    return seriesId
      ? this.ecus.filter(ecu => ecu.seriesId === seriesId && ecu.id !== id)
      : [];
  }

  getEcuFitments(ecuId: string): RefVehicle[] {
    return this.fitmentsByEcuId[ecuId] ?? [];
  }

  /** Returns one fitment for each ECU of the variant, or none for an unknown `refVehicleId`. */
  getVariantFitments(refVehicleId: string): RefVehicle[] {
    return this.fitmentsByRefVehicleId.get(refVehicleId) ?? [];
  }

  getVariant(refVehicleId: string): Variant {
    const fitments = this.getVariantFitments(refVehicleId);
    if (fitments.length === 0) {
      throw new Error(
        `Vehicle is not in the catalogue (refVehicleId=${refVehicleId})`,
      );
    }
    return mergeFitments(fitments);
  }

  getVariantEcus({id}: Variant): RefEcu[] {
    return this.getVariantFitments(id).map(({ecuId}) => this.getEcu(ecuId));
  }

  getFitmentsWithSameEcu({id, ecuId}: RefVehicle): RefVehicle[] {
    return this.getEcuFitments(ecuId).filter(other => other.id !== id);
  }

  getVariantsWithSameEngine(variant: Variant): Variant[] {
    return this.variants.filter(
      other => other.id !== variant.id && hasSameEngine(variant, other),
    );
  }

  findMeasuredCurve({id}: Variant): MeasuredCurve | undefined {
    return this.curvesByRefVehicleId.get(id);
  }
}
