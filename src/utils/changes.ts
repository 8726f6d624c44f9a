export type Changes<Values> = {
  [Name in keyof Values]?: Values[Name] extends unknown[] ? Values[Name] : Partial<Values[Name]>;
};

function isPlainObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * Returns the fields of `values` that differ from `initialValues`. A nested object holds only its
 * own changed fields, and a changed array is returned whole.
 */
export function pickChanges<Values extends object>(
  values: Values,
  initialValues: Values,
): Changes<Values> {
  const entries = Object.entries(values).flatMap(([name, value]) => {
    const initialValue = initialValues[name as keyof Values];
    if (JSON.stringify(value) === JSON.stringify(initialValue)) {
      return [];
    }
    const isNested = isPlainObject(value) && isPlainObject(initialValue);
    return [[name, isNested ? pickChanges<object>(value, initialValue) : value]];
  });
  return Object.fromEntries(entries);
}
