import type { Wording } from '@roundbook/contract';
import type { Language } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import { notifyUsers } from '../../../platform/notify-users';
import { translate } from '../../../platform/translate';
import type { Work } from '../interventions/queries';

const NOTICES = {
  assigned: {
    en: 'New intervention #{{number}} on {{day}}: {{clientName}}, {{siteLabel}}',
    fr: 'Nouvelle intervention n° {{number}} le {{day}}\u00a0: {{clientName}}, {{siteLabel}}',
  },
  moved: {
    en: 'Intervention #{{number}} has been rescheduled, on {{day}}: {{clientName}}, {{siteLabel}}',
    fr: 'L’intervention n° {{number}} a été replanifiée le {{day}}\u00a0: {{clientName}}, {{siteLabel}}',
  },
  reassigned: {
    en: 'Intervention #{{number}} is no longer assigned to you: {{clientName}}, {{siteLabel}}',
    fr: 'L’intervention n° {{number}} ne vous est plus affectée\u00a0: {{clientName}}, {{siteLabel}}',
  },
  cancelled: {
    en: 'Intervention #{{number}} was cancelled by dispatch: {{clientName}}, {{siteLabel}}',
    fr: 'L’intervention n° {{number}} a été annulée par la planification\u00a0: {{clientName}}, {{siteLabel}}',
  },
} satisfies Record<string, Wording>;

const DAY_STYLE = { weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' } as const;
const DAY_FORMATS: Record<Language, Intl.DateTimeFormat> = {
  en: new Intl.DateTimeFormat('en-GB', DAY_STYLE),
  fr: new Intl.DateTimeFormat('fr', DAY_STYLE),
};

/** One message for each intervention, to its technician. */
export async function tellTechnicians(
  context: CompanyContext,
  notice: keyof typeof NOTICES,
  works: readonly Work[],
): Promise<void> {
  const notifications = works.flatMap(({ technicianId, scheduledDate, number, clientName, siteLabel }) => {
    if (!technicianId || !scheduledDate) return [];
    const message = (language: Language): string => {
      const day = DAY_FORMATS[language].format(new Date(scheduledDate));
      return translate(language, NOTICES[notice], { number, day, clientName, siteLabel });
    };
    return { userId: technicianId, message };
  });
  if (notifications.length > 0) await notifyUsers(context, notifications);
}
