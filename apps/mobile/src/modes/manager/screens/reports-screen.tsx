import { STATEMENTS } from '@roundbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExportSheet } from '../components/figures/export-sheet';
import { FigureNotices } from '../components/figures/figure-notices';
import { Overview } from '../components/figures/overview';
import { PeriodFilters } from '../components/figures/period-filters';
import { BillingStatement } from '../components/statements/billing-statement';
import { HoursStatement } from '../components/statements/hours-statement';
import { SubcontractStatement } from '../components/statements/subcontract-statement';
import { useKpis, usePeriodExports, usePeriodFilter } from '../hooks/use-figures';
import { Button, Screen, Segmented } from '@/components/kit';
import { useIsDesk } from '@/hooks';
import { useAppNavigation, useParams } from '@/navigation';

const SECTIONS = {
  overview: Overview,
  billing: BillingStatement,
  hours: HoursStatement,
  subcontracting: SubcontractStatement,
};

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation(['monthEnd', 'common']);
  const navigation = useAppNavigation<'Reports'>();
  const isDesk = useIsDesk();
  const params = useParams<'Reports'>();
  const filter = usePeriodFilter(params);
  const kpis = useKpis(filter);
  const send = usePeriodExports(filter);
  const [exporting, setExporting] = useState(false);
  const statement = STATEMENTS.find((name) => name === params.section);
  const Section = SECTIONS[statement ?? 'overview'];

  const exportButton = (
    <Button
      icon="download"
      label={t(statement ? 'exports.csv' : 'common:actions.export')}
      disabled={kpis.isPending || kpis.data?.hasData === false}
      onPress={() => (statement ? send.statement(statement) : setExporting(true))}
    />
  );
  return (
    <Screen width="wide" footer={!isDesk && exportButton} onRefresh={kpis.refetch}>
      <View className="gap-3 desk:flex-row desk:items-center desk:justify-between">
        <Segmented
          dense
          className="desk:w-[32rem] desk:shrink"
          label={t('reports.section')}
          value={statement ?? 'overview'}
          onChange={(section) => navigation.setParams({ section })}
          options={(['overview', ...STATEMENTS] as const).map((value) => ({
            value,
            label: t(`reports.sections.${value}`),
          }))}
        />
        {isDesk && exportButton}
      </View>
      <PeriodFilters filter={filter} onChange={(change) => navigation.setParams({ ...filter, ...change })} />
      {kpis.data && <FigureNotices kpis={kpis.data} />}
      <Section filter={filter} />
      {exporting && <ExportSheet filter={filter} onClose={() => setExporting(false)} />}
    </Screen>
  );
}
