// These screens share most of their code, so they load as one.
export { AbsenceApprovalsScreen } from './absence-approvals-screen';
export { AbsenceScreen } from './absence-screen';
export { ConfigurationScreen } from './configuration-screen';
export * from './record-screens';
export { SitesScreen } from './sites-screen';
export { TemplateBuilderScreen } from './template-builder-screen';
export { TemplateMatchesScreen } from './template-matches-screen';
export { TemplatesScreen } from './templates-screen';
