import type { LateRisk } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/kit';

export function LateRiskTags({ risks }: { risks: readonly LateRisk[] }): ReactNode {
  const { t } = useTranslation('board');
  return risks.map((risk) => <Tag key={risk} tone="danger" icon="warning" label={t(`work.risks.${risk}`)} />);
}
