import { TAG_LENGTH } from '@roundbook/contract';

/** SQL aggregate that changes when any of its rows is added, written or removed. */
export const ROW_WRITES_HASH = 'sum(hashtextextended(concat(id, xmin), 0))';

/** SQL for a URL-safe hash of these SQL expressions. A table's alias stands for its whole row. */
export function buildTagSql(...expressions: string[]): string {
  const hash = `int8send(hashtextextended(cast(row(${expressions.join(', ')}) as text), 0))`;
  return `translate(left(encode(${hash}, 'base64'), ${TAG_LENGTH}), '+/', '-_')`;
}
