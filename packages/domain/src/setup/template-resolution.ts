/** From the most specific, which wins, to the company's default. */
export const TEMPLATE_LEVELS = [
  'contractService',
  'contract',
  'clientService',
  'client',
  'service',
  'company',
] as const;
export type TemplateLevel = (typeof TEMPLATE_LEVELS)[number];

/** On a template, null means "any". */
export interface TemplateScope {
  clientId: string | null;
  contractId: string | null;
  serviceId: string | null;
}

export function templateLevel({ clientId, contractId, serviceId }: TemplateScope): TemplateLevel {
  if (contractId) return serviceId ? 'contractService' : 'contract';
  if (clientId) return serviceId ? 'clientService' : 'client';
  return serviceId ? 'service' : 'company';
}

function covers(template: TemplateScope, work: TemplateScope): boolean {
  return (['clientId', 'contractId', 'serviceId'] as const).every(
    (part) => template[part] === null || template[part] === work[part],
  );
}

/** The templates that apply to the work, the winner first. */
export function rankTemplates<Template extends TemplateScope>(
  templates: readonly Template[],
  work: TemplateScope,
): Template[] {
  const rank = (template: Template): number => TEMPLATE_LEVELS.indexOf(templateLevel(template));
  return templates.filter((template) => covers(template, work)).sort((a, b) => rank(a) - rank(b));
}

/** Null when no template applies, and the report is notes only. */
export function resolveTemplate<Template extends TemplateScope>(
  templates: readonly Template[],
  work: TemplateScope,
): Template | null {
  return rankTemplates(templates, work)[0] ?? null;
}
