import { useState, type ReactNode } from 'react';
import { ReportEditor } from '../components/report/report-editor';
import { WorkPlaceholder } from '../components/work-placeholder';
import { useParams } from '@/navigation';
import { useJob } from '@/offline';

export function JobReportScreen(): ReactNode {
  const latest = useJob(useParams<'JobReport'>().visitId);
  // The form stays open even if its job leaves the phone meanwhile.
  const [job, setJob] = useState(latest);
  if (latest && latest !== job) setJob(latest);
  return job ? <ReportEditor key={job.visitId} job={job} /> : <WorkPlaceholder />;
}
