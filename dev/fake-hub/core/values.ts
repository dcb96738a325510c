import { randomBytes } from 'node:crypto';

export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Accepts what the hub accepts as a list of ids: an array, one id, or ids separated by commas. */
export function toIdList(value: unknown): string[] {
  if (Array.isArray(value)) return value.map(String);
  return typeof value === 'string' ? value.split(',').map((id) => id.trim()) : [];
}

export function createId(byteCount = 16): string {
  return randomBytes(byteCount).toString('hex');
}

export function slugify(text: string): string {
  const slug = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '_')
    .replace(/^_|_$/g, '');
  return slug || 'unknown';
}

export function getDomain(entityId: string): string {
  return entityId.slice(0, entityId.indexOf('.'));
}

let lastTimestampMicroseconds = 0;

/** Epoch seconds. Strictly increasing, like the real hub's microsecond clock. */
export function createTimestamp(): number {
  lastTimestampMicroseconds = Math.max(Date.now() * 1000, lastTimestampMicroseconds + 1);
  return lastTimestampMicroseconds / 1e6;
}

/** Formats epoch seconds as Python does: `2027-01-10T05:00:00.123456+00:00`. */
export function formatTimestamp(epochSeconds: number): string {
  const microseconds = Math.round(epochSeconds * 1e6);
  const wholeSeconds = new Date(Math.floor(microseconds / 1e6) * 1000).toISOString().slice(0, 19);
  return `${wholeSeconds}.${String(microseconds % 1e6).padStart(6, '0')}+00:00`;
}
