const MB = 1024 * 1024;

/** Every limit of size, count, age and rate that a user or a script can run into. */
export const LIMITS = {
  jsonBytes: MB,
  jsonDepth: 12,
  nameLength: 120,
  addressLength: 300,
  noteLength: 4000,
  searchLength: 100,
  pageSize: 200,
  batchSize: 5000,
  earliestYear: 2000,
  latestYear: 2100,

  passwordMinLength: 10,
  // bcrypt ignores whatever follows.
  passwordMaxBytes: 72,
  sessionIdleHours: 12,
  signInWindowMinutes: 15,
  signInFailuresPerAccountAndAddress: 10,
  signInFailuresPerAccount: 100,
  signInFailuresPerAddress: 1000,
  replayRecordDays: 120,
  unattachedFileDays: 120,

  rate: 100_000,
  slaHours: 24 * 366,
  durationMin: 24 * 60,
  windowDays: 366,
  legKm: 5000,
  skillsPerRecord: 50,
  absenceDays: 731,
  periodDays: 731,

  templateFields: 100,
  choiceOptions: 50,
  photosPerReport: 10,
  imageBytes: 8 * MB,
  imagePixels: 50_000_000,
  daysAheadOnPhone: 7,

  roadSnapMetres: 1000,
  stopsPerRound: 100,
  planJobs: 2000,
  planTechnicians: 500,
  planDays: 31,
  planSeconds: 120,
  planTechnicianDays: 6200,
  plansAtOnce: 3,
  planRecordDays: 7,

  importBytes: 10 * MB,
  importUnpackedBytes: 100 * MB,
  importRows: 20_000,
  importColumns: 200,
  recurringLeadDays: 366,
} as const;
