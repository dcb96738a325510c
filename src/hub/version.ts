export const MIN_HUB_VERSION = '2025.1';

/** Compares the year and month of two versions such as `2027.1.0b2`. */
export function isVersionAtLeast(version: string, minVersion: string): boolean {
  const [year = 0, month = 0] = version.split('.').map((part) => parseInt(part, 10));
  const [minYear = 0, minMonth = 0] = minVersion.split('.').map(Number);
  return year > minYear || (year === minYear && month >= minMonth);
}
