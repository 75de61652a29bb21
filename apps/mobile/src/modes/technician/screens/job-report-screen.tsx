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
  if (!job) return <WorkPlaceholder />;
  // Validation starts it afresh, so that it shows what the office holds and not what was being typed.
  return <ReportEditor key={`${job.visitId}:${job.report?.status === 'validated'}`} job={job} />;
}
