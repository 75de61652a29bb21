/** "Zoé Le Gall" becomes "zoe.le.gall", which is easy to type on any phone. */
export function suggestUsername(fullName: string): string {
  const words = fullName
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[\s.,]+/);
  return words.filter(Boolean).join('.');
}
