import { withdrawalOf } from '@roundbook/domain';
import { useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { encodePhotoPurpose } from '../../hooks/use-interrupted-photos';
import { useReportForm } from '../../hooks/use-report-form';
import { JobNotices } from '../job/job-notices';
import { ReportProgress } from './report-progress';
import { Banner, FormScreen, Screen, Text } from '@/components/kit';
import type { ReportHost } from '@/components/report-form/answer-props';
import { ReportFields } from '@/components/report-form/report-fields';
import { focusWithin } from '@/device/page';
import { formatInterventionNumber } from '@/i18n';
import type { Job } from '@/offline';

export function ReportEditor({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation(['technician', 'common']);
  const { form, template, fields, flushDraft, waitForPhotos } = useReportForm(job);
  const scroller = useRef<ScrollView>(null);
  const page = useRef<View>(null);
  const { control, getValues } = form;
  const { visitId, report } = job;
  const isLocked = report?.status === 'validated';

  const host = useMemo(
    (): ReportHost => ({
      control,
      getValues,
      beforePicking: flushDraft,
      whileAdding: waitForPhotos,
      photoPurpose: (field) => encodePhotoPurpose(visitId, field),
      reveal(field) {
        focusWithin(field);
        if (page.current) field.measureLayout(page.current, (_, y) => scroller.current?.scrollTo({ y }));
      },
    }),
    [control, flushDraft, getValues, visitId, waitForPhotos],
  );

  const content = (
    <View ref={page} collapsable={false} className="gap-3">
      <View>
        <Text variant="title" role="heading">
          {template?.name ?? job.serviceName}
        </Text>
        <Text variant="secondary">
          {formatInterventionNumber(job.number)} · {job.clientName} · {job.site.label}
        </Text>
      </View>
      <JobNotices job={job} />
      {isLocked && <Banner tone="success" icon="lock-outline" message={t('report.hints.validated')} />}
      {report?.status === 'submitted' && (
        <Banner title={t('common:reportStatuses.submitted')} message={t('report.stillEditable')} />
      )}
      {!template && !isLocked && <Banner title={t('report.noTemplate')} message={t('report.notesOnly')} />}
      <ReportFields host={host} fields={fields} disabled={isLocked} />
    </View>
  );

  if (isLocked) return <Screen>{content}</Screen>;
  return (
    <FormScreen
      form={form}
      scrollRef={scroller}
      submitLabel={withdrawalOf(job) ? t('report.sendDraft') : t('common:actions.submit')}
      actions={
        !form.failure &&
        !withdrawalOf(job) && (
          <ReportProgress control={control} fields={fields} isSaved={job.draft !== null} />
        )
      }
    >
      {content}
    </FormScreen>
  );
}
