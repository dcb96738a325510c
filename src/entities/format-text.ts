const IDENTIFIER_PATTERN = /^[a-z][a-z0-9_]*$/;
const NAME_SEPARATOR_PATTERN = /^\s+(?:[-–:·]\s*)?|^:\s*/;

/** Turns `armed_home` into `Armed home`. Text that is not a snake-case identifier is returned unchanged. */
export function formatIdentifier(identifier: string): string {
  if (!IDENTIFIER_PATTERN.test(identifier)) return identifier;
  return identifier.charAt(0).toUpperCase() + identifier.slice(1).replaceAll('_', ' ');
}

export function joinSummary(stateLabel: string, detail: string | null): string {
  return detail ? `${stateLabel} · ${detail}` : stateLabel;
}

/** Removes a leading `areaName`, unless only a number or nothing would remain. */
export function getShortName(friendlyName: string, areaName?: string | null): string {
  if (!areaName || friendlyName.slice(0, areaName.length).toLowerCase() !== areaName.toLowerCase()) return friendlyName;
  const suffix = friendlyName.slice(areaName.length);
  const shortName = suffix.replace(NAME_SEPARATOR_PATTERN, '');
  if (shortName === suffix || /^\d*$/.test(shortName)) return friendlyName;
  const hasMixedCase = /^\S+[A-Z]/.test(shortName);
  return hasMixedCase ? shortName : shortName.charAt(0).toUpperCase() + shortName.slice(1);
}
