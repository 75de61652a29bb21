import { plainLetters } from '@roundbook/domain';

export function nameMatches(
  { displayName, firm }: { displayName: string; firm: string },
  search: string,
): boolean {
  return plainLetters(`${displayName} ${firm}`).includes(plainLetters(search.trim()));
}
