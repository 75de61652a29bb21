import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CompanyFormSheet } from '../../components/configuration/company-form-sheet';
import { ConfigurationMenu } from '../../components/configuration/configuration-menu';
import { SetupChecklist } from '../../components/configuration/setup-checklist';
import { useApiQuery } from '@/api';
import { QueryView, Screen } from '@/components/kit';

export function ConfigurationScreen(): ReactNode {
  const query = useApiQuery('getSetupProgress', {});
  const [isEditingCompany, setEditingCompany] = useState(false);
  const editCompany = (): void => setEditingCompany(true);
  return (
    <Screen width="wide" onRefresh={query.refetch}>
      <QueryView query={query}>
        {(progress) => (
          <View className="gap-5 desk:flex-row desk:items-start desk:gap-6">
            {!progress.hasInterventions && <SetupChecklist progress={progress} onEditCompany={editCompany} />}
            <ConfigurationMenu progress={progress} onEditCompany={editCompany} />
            {isEditingCompany && (
              <CompanyFormSheet company={progress.company} onClose={() => setEditingCompany(false)} />
            )}
          </View>
        )}
      </QueryView>
    </Screen>
  );
}
