/** 60,000 / 2π: the product of Nm and rpm that equals 1 kW. */
const NM_RPM_PER_KW = 9549;

export function calculatePowerKw(torqueNm: number, rpm: number): number {
  return (torqueNm * rpm) / NM_RPM_PER_KW;
}

export function calculateTorqueNm(powerKw: number, rpm: number): number {
  return (powerKw * NM_RPM_PER_KW) / rpm;
}
