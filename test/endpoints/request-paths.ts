import type { AnyRequest } from '@roundbook/contract';

export type Path = string[];

/** Every value in a request's path, query and body, at any depth, with the way to it. */
export function valuesIn({ params, query, body }: AnyRequest): [Path, unknown][] {
  const below = (value: unknown, path: Path): [Path, unknown][] =>
    Object.entries(value && typeof value === 'object' ? value : {}).flatMap(([key, inner]) => [
      [[...path, key], inner] as [Path, unknown],
      ...below(inner, [...path, key]),
    ]);
  return below({ params, query, body }, []).filter(([path]) => path.length > 1);
}

export function withValue<Whole>(whole: Whole, [key, ...rest]: Path, value: unknown): Whole {
  const copy = (Array.isArray(whole) ? [...whole] : { ...whole }) as Record<string, unknown>;
  copy[key] = rest.length > 0 ? withValue(copy[key], rest, value) : value;
  return copy as Whole;
}
