import type { Wording } from '@roundbook/contract';
import type { Language } from '@roundbook/domain';
import { translate } from '../../../platform/translate';
import type { Diagnosis } from './diagnose';

type Reason = Diagnosis['reason'];
type OneOrMany = [one: Wording, many: Wording];

const ABOUT_THE_WORK = {
  draft: { en: 'It is still a draft', fr: 'C’est encore un brouillon' },
  windowClosed: {
    en: 'Its window has closed; give it a new one',
    fr: 'Son créneau est passé\u00a0; donnez-lui-en un nouveau',
  },
  noPosition: { en: 'Its site has no position', fr: 'Son site n’a pas de position' },
  otherDays: { en: 'Its window is outside these days', fr: 'Son créneau est en dehors de ces jours' },
  unreachable: {
    en: 'No known road leads to its site from where the technicians start',
    fr: 'Aucune route connue ne mène à son site depuis le départ des techniciens',
  },
} satisfies Partial<Record<Reason, Wording>>;

const ABOUT_THE_PEOPLE: Record<Exclude<Reason, keyof typeof ABOUT_THE_WORK>, Wording | OneOrMany> = {
  nobody: { en: 'there is no active {{kind}}', fr: 'il n’y a aucun {{kind}} actif' },
  skills: { en: 'no {{kind}} has {{it}}', fr: 'aucun {{kind}} n’est qualifié' },
  dayOff: [
    { en: '{{who}} does not work that day', fr: '{{who}} ne travaille pas ce jour-là' },
    { en: '{{who}} do not work that day', fr: '{{who}} ne travaillent pas ce jour-là' },
  ],
  absent: [
    { en: '{{who}} is absent', fr: '{{who}} est absent' },
    { en: '{{who}} are absent or off', fr: '{{who}} sont absents ou en repos' },
  ],
  outsideShifts: [
    { en: '{{who}} is off shift during its window', fr: '{{who}} n’est pas en service pendant son créneau' },
    {
      en: '{{who}} are off shift during its window',
      fr: '{{who}} ne sont pas en service pendant son créneau',
    },
  ],
  tooLong: [
    {
      en: '{{who}} could not finish it before the shift ends',
      fr: '{{who}} ne pourrait pas la terminer avant la fin de sa journée',
    },
    {
      en: '{{who}} could not finish it before their shifts end',
      fr: '{{who}} ne pourraient pas la terminer avant la fin de leur journée',
    },
  ],
  tooFar: [
    { en: '{{who}} cannot get there in time', fr: '{{who}} ne peut pas arriver à temps' },
    { en: '{{who}} cannot get there in time', fr: '{{who}} ne peuvent pas arriver à temps' },
  ],
  full: [
    { en: '{{who}} has no room left in its window', fr: '{{who}} n’a plus de place dans son créneau' },
    { en: '{{who}} have no room left in its window', fr: '{{who}} n’ont plus de place dans son créneau' },
  ],
};

const ANYONE: OneOrMany = [
  { en: 'the only {{person}}', fr: 'le seul {{person}}' },
  { en: 'the {{qualified}} {{person}}s', fr: 'les {{qualified}} {{person}}s' },
];
const THE_SKILLED: OneOrMany = [
  { en: 'the only {{person}} with {{it}}', fr: 'le seul {{person}} qualifié' },
  { en: 'the {{qualified}} {{person}}s with {{it}}', fr: 'les {{qualified}} {{person}}s qualifiés' },
];
const NEEDS: Wording = { en: 'Needs {{skills}}; {{clause}}', fr: 'Exige {{skills}}\u00a0; {{clause}}' };
const TECHNICIAN: Wording = { en: 'technician', fr: 'technicien' };
const EMPLOYEE: Wording = { en: 'in-house technician', fr: 'technicien salarié' };
const SUBCONTRACTOR: Wording = { en: 'subcontractor', fr: 'sous-traitant' };

const isAboutTheWork = (reason: Reason): reason is keyof typeof ABOUT_THE_WORK => reason in ABOUT_THE_WORK;

/** Such as "Needs Fibre; the only technician with it is absent". */
export function explain(
  { reason, skillNames, subcontracted, qualified }: Diagnosis,
  language: Language,
): string {
  if (isAboutTheWork(reason)) return translate(language, ABOUT_THE_WORK[reason]);
  const values = {
    qualified,
    it: skillNames.length > 1 ? 'these skills' : 'it',
    person: (subcontracted ? SUBCONTRACTOR : TECHNICIAN)[language],
    kind: (subcontracted ? SUBCONTRACTOR : EMPLOYEE)[language],
  };
  const say = (wording: Wording | OneOrMany, more = {}): string =>
    translate(language, Array.isArray(wording) ? wording[qualified > 1 ? 1 : 0] : wording, {
      ...values,
      ...more,
    });

  const clause = say(ABOUT_THE_PEOPLE[reason], { who: say(skillNames.length > 0 ? THE_SKILLED : ANYONE) });
  if (skillNames.length === 0) return clause[0].toUpperCase() + clause.slice(1);
  return say(NEEDS, { skills: new Intl.ListFormat(language).format(skillNames), clause });
}
