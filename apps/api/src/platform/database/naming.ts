import { remembered } from '@roundbook/domain';

export const toSnakeCase = remembered((name: string) =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
);

export const toCamelCase = remembered((name: string) =>
  name.replace(/_([a-z])/g, (_, letter: string) => letter.toUpperCase()),
);

/** Only the top level: what is inside a JSON column is the user's. */
export function renameKeys(row: object, rename: (name: string) => string): Record<string, unknown> {
  const renamed: Record<string, unknown> = {};
  for (const key in row) renamed[rename(key)] = row[key as keyof object];
  return renamed;
}
