import * as z from 'zod/mini';

// Each of these accepts any value, so that one missing or malformed field does not discard its record.
export const nullableTextSchema = z.catch(z.nullable(z.string()), null);
export const optionalTextSchema = z.catch(z.optional(z.string()), undefined);
export const nullableNumberSchema = z.catch(z.nullable(z.number()), null);
