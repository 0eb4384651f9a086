import type { SolarReferenceData, SolarRegionTables } from '@/api/generated/schema';

/** The tables that apply in one département. */
export interface SolarSite
  extends SolarRegionTables, Pick<SolarReferenceData, 'tilts' | 'azimuths' | 'consumptionProfile'> {
  /** kWh per kWp and year, at tilt 30 facing south, before system loss. */
  referenceYield: number;
}

/** Returns null where no yield is known, which is the case overseas. */
export function findSolarSite(solar: SolarReferenceData, departement: string): SolarSite | null {
  const row = solar.yields.find((candidate) => candidate.departement === departement);
  if (!row) return null;
  return {
    ...solar.regions[row.region],
    tilts: solar.tilts,
    azimuths: solar.azimuths,
    consumptionProfile: solar.consumptionProfile,
    referenceYield: row.kWhPerKWp,
  };
}
