import { randomUUID } from 'node:crypto';
import type {
  Absence,
  ErrorCode,
  FieldJob,
  Intervention,
  PinnedTemplate,
  SessionCompany,
  SessionUser,
  SiteFinding,
} from '@roundbook/contract';
import {
  addMinutes,
  afterWithdrawal,
  dateIn,
  slaDueAt,
  type Assignee,
  type Instant,
  type LocalDate,
  type TemplateScope,
  type VisitProgress,
  type Withdrawal,
} from '@roundbook/domain';

export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly fieldPaths: string[];
  readonly details: object;

  constructor(
    code: ErrorCode,
    { fieldPaths = [], details = {} }: { fieldPaths?: string[]; details?: object } = {},
  ) {
    super(code);
    this.code = code;
    this.fieldPaths = fieldPaths;
    this.details = details;
  }
}

export function found<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new Refusal('notFound');
  return value;
}

export type FakeUser = SessionUser & Omit<Assignee, 'absences'> & { password: string; firm: string };

export interface FakeVisit
  extends VisitProgress, Pick<FieldJob, 'visitId' | 'interventionId' | 'report' | 'template'> {
  technicianId: string;
  opened: boolean;
}

/** One company's records, with one client, one contract and one service. */
export class World {
  now: Instant = '2027-03-08T07:00:00.000Z';
  readonly company: SessionCompany = {
    id: randomUUID(),
    name: 'Northside Services',
    code: 'northside',
    timeZone: 'Europe/Paris',
    currency: 'EUR',
  };
  readonly scope = { clientId: randomUUID(), contractId: randomUUID(), serviceId: randomUUID() };
  readonly terms = { slaHours: 24, hourlyRate: '60.00', overtimeRate: '90.00', travelRatePerKm: '0.50' };
  /** There are no roads here: every leg is the same. */
  readonly leg = { travelMinEst: 4, travelKmEst: 2 };
  readonly users: FakeUser[] = [];
  readonly interventions: Intervention[] = [];
  readonly visits: FakeVisit[] = [];
  readonly templates: (PinnedTemplate & TemplateScope)[] = [];
  readonly absences: Absence[] = [];
  readonly findings: SiteFinding[] = [];
  readonly files = new Map<string, { bytes: Uint8Array; uploadedBy: string }>();
  readonly sessions = new Map<string, FakeUser>();

  get today(): LocalDate {
    return dateIn(this.now, this.company.timeZone);
  }

  addUser(details: Partial<FakeUser> = {}): FakeUser {
    const user: FakeUser = {
      id: randomUUID(),
      companyId: this.company.id,
      username: `user${this.users.length + 1}`,
      password: randomUUID(),
      displayName: 'Tom Leroy',
      role: 'technician',
      employment: 'employee',
      firm: '',
      mustChangePassword: false,
      active: true,
      skillIds: [],
      dailyHours: 8,
      workingWeekdays: [1, 2, 3, 4, 5, 6, 7],
      ...details,
    };
    this.users.push(user);
    return user;
  }

  openSession(user: FakeUser): string {
    const token = randomUUID();
    this.sessions.set(token, user);
    return token;
  }

  /** The company's default unless given a scope. With an existing `id`, that template's next version. */
  addTemplate(
    details: Pick<PinnedTemplate, 'fields'> & Partial<PinnedTemplate & TemplateScope>,
  ): PinnedTemplate {
    const { id = randomUUID(), name = 'Visit report', fields } = details;
    const template = {
      id,
      name,
      fields,
      version: this.templates.filter((each) => each.id === id).length + 1,
    };
    this.templates.unshift({ clientId: null, contractId: null, serviceId: null, ...details, ...template });
    return template;
  }

  /** Planned, and pencilled in if it is given a `technicianId`. */
  addIntervention(details: Partial<Intervention> = {}): Intervention {
    const { plannedStart = this.now, plannedEnd = addMinutes(plannedStart, 240), technicianId } = details;
    const timing = {
      plannedStart,
      plannedEnd,
      firstWindow: { plannedStart, plannedEnd },
      createdAt: this.now,
      bookedAhead: false,
    };
    const work: Intervention = {
      ...this.scope,
      ...this.leg,
      ...timing,
      id: randomUUID(),
      number: this.interventions.length + 1,
      version: 1,
      status: 'planned',
      clientName: 'Acme Retail',
      contractName: 'Maintenance',
      serviceName: 'Repair',
      siteId: randomUUID(),
      siteLabel: 'Bakery',
      address: '4 Mill Lane',
      position: { lat: 47.05, lng: 2.0764 },
      contactName: '',
      contactPhone: '',
      accessNotes: '',
      reference: '',
      instructions: '',
      estimatedDurationMin: 60,
      slaDueAt: slaDueAt({ ...timing, ...this.terms }),
      subcontracted: false,
      requiredSkillIds: [],
      overriddenSkillIds: [],
      technicianId: null,
      technicianName: null,
      scheduledDate: null,
      scheduledStart: null,
      roundOrder: null,
      pinned: false,
      returnReason: null,
      returnNote: '',
      cancelReason: '',
      doneAt: null,
      ...details,
    };
    if (technicianId) Object.assign(work, this.placement(work, technicianId));
    this.interventions.push(work);
    return work;
  }

  /** An intervention that is already assigned. */
  addJob(technician: { id: string }, details: Partial<Intervention> = {}): FakeVisit {
    return this.release(this.addIntervention({ ...details, technicianId: technician.id }));
  }

  intervention(id: string): Intervention {
    return found(this.interventions.find((work) => work.id === id));
  }

  technician(id: string): FakeUser & Assignee {
    const absences = this.absences
      .filter(({ userId }) => userId === id)
      .map(({ start, end, status }) => ({ startDate: start, endDate: end, status }));
    return { ...found(this.users.find((user) => user.id === id)), absences };
  }

  placement({ plannedStart }: Intervention, technicianId: string) {
    return {
      technicianId,
      technicianName: this.technician(technicianId).displayName,
      scheduledDate: dateIn(plannedStart, this.company.timeZone),
      scheduledStart: plannedStart,
    };
  }

  change(id: string, changes: Partial<Intervention>): Intervention {
    const work = this.intervention(id);
    return Object.assign(work, changes, { version: work.version + 1 });
  }

  release({ id, technicianId }: Intervention): FakeVisit {
    this.withdraw(id, 'reassigned');
    this.change(id, { status: 'assigned' });
    const visit: FakeVisit = {
      visitId: randomUUID(),
      interventionId: id,
      technicianId: technicianId!,
      status: 'assigned',
      outcome: null,
      failureReason: null,
      assignedAt: this.now,
      travellingAt: null,
      onsiteAt: null,
      workingAt: null,
      endedAt: null,
      opened: false,
      template: null,
      report: null,
    };
    this.visits.push(visit);
    return visit;
  }

  cancel(interventionId: string): void {
    this.withdraw(interventionId, 'cancelled');
    this.change(interventionId, { status: 'cancelled' });
  }

  private withdraw(interventionId: string, withdrawal: Withdrawal): void {
    const open = this.visits.find((visit) => visit.interventionId === interventionId && !visit.outcome);
    if (open) Object.assign(open, afterWithdrawal(open, withdrawal, this.now));
  }
}
