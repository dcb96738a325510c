import type * as z from 'zod/mini';
import { AppError } from './app-error';

export function isObject(value: unknown): value is Record<string, unknown> {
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

/** Keeps the items of `values` that match `schema`, so that one malformed record does not hide the others. */
export function parseEach<T>(schema: z.ZodMiniType<T>, values: unknown): T[] {
  if (!Array.isArray(values)) return [];
  return values.flatMap((value) => {
    const result = schema.safeParse(value);
    return result.success ? [result.data] : [];
  });
}

/** Parses the hub's response to `requestName`, or throws `invalidResponse`. */
export function parseResponse<T>(schema: z.ZodMiniType<T>, value: unknown, requestName: string): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const paths = result.error.issues.map((issue) => issue.path.join('.') || '(root)').join(', ');
  throw new AppError('invalidResponse', `The response to ${requestName} is invalid at: ${paths}.`);
}
