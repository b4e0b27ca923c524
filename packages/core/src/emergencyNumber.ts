/** Mobile networks route 112 to the emergency services in countries that are not listed. */
const DEFAULT_EMERGENCY_NUMBER = '112';

const EMERGENCY_NUMBER_BY_COUNTRY: Record<string, string> = {
  AU: '000',
  CA: '911',
  GB: '999',
  MX: '911',
  NZ: '111',
  US: '911',
};

/** `country` is an ISO 3166-1 alpha-2 code, or null when it is unknown. */
export function getEmergencyNumber(country: string | null): string {
  return EMERGENCY_NUMBER_BY_COUNTRY[country ?? ''] ?? DEFAULT_EMERGENCY_NUMBER;
}
