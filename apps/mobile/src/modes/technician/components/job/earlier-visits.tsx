import type { SiteFinding } from '@roundbook/contract';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Fact, Facts, SectionCard, Tag, Text } from '@/components/kit';
import { useFormat } from '@/hooks';
import { useAnswerText } from '@/hooks/use-answer-text';
import { useFindings } from '@/offline';

const ANSWERS_AT_FIRST = 4;
const FITS_HALF_A_ROW = 24;

const Finding = memo(function Finding({ finding }: { finding: SiteFinding }) {
  const { t } = useTranslation();
  const format = useFormat();
  const worded = useAnswerText();
  const [shownCount, setShownCount] = useState(ANSWERS_AT_FIRST);
  const { endedAt, serviceName, technicianName, failureReason, notes, answers } = finding;

  return (
    <View className="gap-2 border-l-2 border-line pl-3">
      <View>
        <Text variant="strong">{serviceName}</Text>
        <Text variant="secondary">
          {format.date(endedAt)} · {technicianName}
        </Text>
      </View>
      {failureReason && <Tag tone="amber" icon="block" label={t(`failureReasons.${failureReason}`)} />}
      {notes !== '' && <Text selectable>{notes}</Text>}
      {answers.length > 0 && (
        <Facts>
          {answers.slice(0, shownCount).map(({ label, value }, index) => (
            <Fact
              key={index}
              label={label}
              value={worded(value)}
              wide={worded(value).length > FITS_HALF_A_ROW}
            />
          ))}
        </Facts>
      )}
      {answers.length > shownCount && (
        <Button
          compact
          variant="link"
          label={t('actions.showMore')}
          className="-ml-3.5 self-start"
          onPress={() => setShownCount(answers.length)}
        />
      )}
    </View>
  );
});

export const EarlierVisits = memo(function EarlierVisits({
  siteId,
  visitId,
}: {
  siteId: string;
  visitId: string;
}): ReactNode {
  const { t } = useTranslation('technician');
  const findings = useFindings()?.filter((each) => each.siteId === siteId && each.visitId !== visitId);
  if (!findings?.length) return null;
  return (
    <SectionCard icon="history" tone="neutral" title={t('job.earlierVisits')}>
      {findings.map((finding) => (
        <Finding key={finding.visitId} finding={finding} />
      ))}
    </SectionCard>
  );
});
