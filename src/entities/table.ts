export type Table<Value> = Readonly<Record<string, Value>>;

/** Reads own properties only, because a `key` from the hub can be `constructor` or `__proto__`. */
export function getTableValue<Value>(table: Table<Value> | undefined, key: string | null): Value | undefined {
  return table && key !== null && Object.hasOwn(table, key) ? table[key] : undefined;
}
