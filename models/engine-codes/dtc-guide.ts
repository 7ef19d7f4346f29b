export type Severity = 'low' | 'moderate' | 'high' | 'critical';

export interface DrivingRisk {
  severity: Severity;
  drivingAdvice: string;
}

export interface VehicleSystem extends DrivingRisk {
  name: string;
  /** Precedes the steps of a general guide. */
  firstStep: string;
  safetyWarning?: string;
}

interface RepairInstructions {
  summary: string;
  causes: string[];
  steps: string[];
  solutions: string[];
}

/** Written for one component and fault. */
export interface SpecificGuide extends RepairInstructions, DrivingRisk {
  tuningNote: string;
}

/** Written for a fault type. It has a driving risk only if that is the same in every system. */
export type GeneralGuide = RepairInstructions & Partial<DrivingRisk>;

/** A stored guide, completed for the system that a code belongs to. */
export interface DtcGuide extends RepairInstructions, DrivingRisk {
  isGeneral: boolean;
  safetyWarning?: string;
  tuningNote?: string;
}

export function buildSpecificGuide(
  guide: SpecificGuide,
  {safetyWarning}: VehicleSystem,
): DtcGuide {
  return {...guide, safetyWarning, isGeneral: false};
}

export function buildGeneralGuide(
  guide: GeneralGuide,
  {severity, drivingAdvice, firstStep, safetyWarning}: VehicleSystem,
): DtcGuide {
  return {
    severity,
    drivingAdvice,
    ...guide,
    steps: [firstStep, ...guide.steps],
    safetyWarning,
    isGeneral: true,
  };
}
