import fc from 'fast-check';
import { resolveTemplate, TEMPLATE_LEVELS, templateLevel } from '..';

const work = { clientId: 'client', contractId: 'A', serviceId: 'X' };
const scope = (parts) => ({ clientId: null, contractId: null, serviceId: null, ...parts });

const matching = [
  scope(work),
  scope({ clientId: 'client', contractId: 'A' }),
  scope({ clientId: 'client', serviceId: 'X' }),
  scope({ clientId: 'client' }),
  scope({ serviceId: 'X' }),
  scope({}),
];
const unrelated = [
  scope({ ...work, serviceId: 'Y' }),
  scope({ ...work, contractId: 'B' }),
  scope({ clientId: 'another', serviceId: 'X' }),
];

describe('resolveTemplate', () => {
  it('knows the six levels', () => {
    expect(matching.map(templateLevel)).toEqual(TEMPLATE_LEVELS);
  });

  it('picks the most specific match, whichever templates exist and in whatever order', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray([...matching, ...unrelated]), (templates) => {
        const mostSpecific = matching.find((template) => templates.includes(template));
        expect(resolveTemplate(templates, work)).toBe(mostSpecific ?? null);
      }),
    );
  });

  it('finds none among templates for other work', () => {
    expect(resolveTemplate(unrelated, work)).toBeNull();
  });
});
