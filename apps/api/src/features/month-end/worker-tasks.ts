export { renderPerformance } from './pdf/performance-pdf';
export { renderVisitReport } from './pdf/visit-report-pdf';
