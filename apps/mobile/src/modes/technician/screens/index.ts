export { AbsencesScreen } from './absences-screen';
export { HomeScreen } from './home-screen';
export { JobReportScreen } from './job-report-screen';
export { JobScreen } from './job-screen';
export { SyncScreen } from './sync-screen';
