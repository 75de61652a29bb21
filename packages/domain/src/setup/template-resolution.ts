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

/** A template's state after it was created, saved, archived or restored. */
export interface TemplateChange extends TemplateScope {
  sequence: number;
  templateId: string;
  version: number;
  archived: boolean;
}

/** What `resolveTemplate` returned for `work` at `firstSequence`, and after each later change. */
export function listResolvedTemplates(
  changes: readonly TemplateChange[],
  work: TemplateScope,
  firstSequence: number,
): (TemplateChange | null)[] {
  const active = new Map<string, TemplateChange>();
  const resolveActive = (): TemplateChange | null => resolveTemplate([...active.values()], work);
  const superseded: (TemplateChange | null)[] = [];
  for (const change of [...changes].sort((a, b) => a.sequence - b.sequence)) {
    if (change.sequence > firstSequence) superseded.push(resolveActive());
    if (change.archived) active.delete(change.templateId);
    else active.set(change.templateId, change);
  }
  return [...superseded, resolveActive()];
}
