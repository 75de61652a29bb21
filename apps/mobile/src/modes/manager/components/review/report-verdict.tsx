import { reportReturn, type VisitReport } from '@roundbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSendReportBack, useValidateReports } from '../../hooks/use-review';
import { Banner, Button, FormSheet, TextField, toast, useAppForm } from '@/components/kit';

const returnComment = reportReturn.pick({ comment: true });

interface ReportVerdictProps {
  report: VisitReport;
  technicianName: string;
  onDecided?(): void;
}

function SendBackSheet({
  report,
  technicianName,
  onDecided,
  onClose,
}: ReportVerdictProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation('monthEnd');
  const sendBack = useSendReportBack();
  const form = useAppForm({
    schema: returnComment,
    defaultValues: { comment: '' },
    version: report.revision,
    async onSubmit({ comment }, { version: revision }) {
      await sendBack.mutateAsync({ params: { id: report.visitId }, body: { revision, comment } });
      toast.success(t('review.sentBack'));
      onClose();
      onDecided?.();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('review.sendBackTitle')}
      submitLabel={t('review.sendBack')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="comment"
        multiline
        label={t('review.sendBackComment', { name: technicianName })}
      />
    </FormSheet>
  );
}

/** Validate and Send back. A revision that arrives while the report is open has to be read first. */
export function ReportVerdict(props: ReportVerdictProps): ReactNode {
  const { t } = useTranslation('monthEnd');
  const { visitId, revision, pendingPhotos } = props.report;
  const [revisionRead, setRevisionRead] = useState(revision);
  const [sendingBack, setSendingBack] = useState(false);
  const validate = useValidateReports();

  return (
    <>
      {revision === revisionRead ? (
        <View className="max-w-full flex-row flex-wrap gap-2">
          <Button
            variant="neutral"
            icon="undo"
            className="grow"
            label={t('review.sendBack')}
            onPress={() => setSendingBack(true)}
          />
          <Button
            icon="check"
            className="grow-[99] tablet:min-w-[160px]"
            label={t('review.validate')}
            disabled={pendingPhotos > 0}
            onPress={async () => {
              if (await validate([{ visitId, revision }])) props.onDecided?.();
            }}
          />
        </View>
      ) : (
        <View className="w-full">
          <Banner
            tone="amber"
            message={t('review.newRevision')}
            action={{ label: t('review.readAgain'), onPress: () => setRevisionRead(revision) }}
          />
        </View>
      )}
      {sendingBack && <SendBackSheet {...props} onClose={() => setSendingBack(false)} />}
    </>
  );
}
