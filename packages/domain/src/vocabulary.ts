export const ROLES = ['technician', 'dispatcher', 'manager', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const TECHNICIANS: readonly Role[] = ['technician'];
export const OFFICE: readonly Role[] = ['dispatcher', 'manager', 'admin'];
export const MANAGERS: readonly Role[] = ['manager', 'admin'];
export const ADMINS: readonly Role[] = ['admin'];

export const EMPLOYMENTS = ['employee', 'subcontractor'] as const;
export type Employment = (typeof EMPLOYMENTS)[number];

export const INTERVENTION_STATUSES = [
  'draft',
  'planned',
  'assigned',
  'travelling',
  'onsite',
  'working',
  'done',
  'cancelled',
] as const;
export type InterventionStatus = (typeof INTERVENTION_STATUSES)[number];

/** How far a visit got. How it ended is its outcome. */
export const VISIT_STATUSES = ['assigned', 'travelling', 'onsite', 'working', 'done'] as const;
export type VisitStatus = (typeof VISIT_STATUSES)[number];

export const VISIT_OUTCOMES = ['done', 'failed', 'cancelled', 'reassigned'] as const;
export type VisitOutcome = (typeof VISIT_OUTCOMES)[number];

export const FAILURE_REASONS = ['customerAbsent', 'noAccess', 'partMissing', 'other'] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

export const FIELD_TYPES = ['text', 'number', 'bool', 'choice', 'photo', 'signature'] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export interface TemplateField {
  key: string;
  label: string;
  type: FieldType;
  required: boolean;
  options: string[];
}

export const REPORT_STATUSES = ['draft', 'submitted', 'validated'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export const ABSENCE_TYPES = ['leave', 'sick', 'training', 'other'] as const;
export type AbsenceType = (typeof ABSENCE_TYPES)[number];

export const ABSENCE_STATUSES = ['requested', 'approved', 'rejected'] as const;
export type AbsenceStatus = (typeof ABSENCE_STATUSES)[number];

export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Position {
  lat: number;
  lng: number;
}
