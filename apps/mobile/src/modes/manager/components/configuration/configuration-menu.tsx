import type { SetupProgress } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { accounts } from '../accounts/accounts';
import { clients } from '../clients/clients';
import { contracts } from '../contracts/contracts';
import { CollectionRow } from '../records/collection-row';
import { services } from '../services/services';
import { sites } from '../sites/sites';
import { skills } from '../skills/skills';
import { technicians } from '../technicians/technicians';
import { templates } from '../templates/templates';
import { Columns, ListGroup, ListRow } from '@/components/kit';
import { useAppNavigation } from '@/navigation';
import { useIdentity } from '@/stores/session';

export function ConfigurationMenu({
  progress,
  onEditCompany,
}: {
  progress: SetupProgress;
  onEditCompany(): void;
}): ReactNode {
  const { t } = useTranslation('setup');
  const navigation = useAppNavigation();
  const { user } = useIdentity();
  const { company, sitesWithoutPosition, requestedAbsences } = progress;

  return (
    <View className="desk:flex-1">
      <Columns minWidth={400}>
        <ListGroup title={t('configuration.clients')}>
          <CollectionRow collection={clients} count={progress.clients} />
          <CollectionRow collection={contracts} count={progress.contracts} />
          <CollectionRow
            collection={sites}
            count={progress.sites}
            remark={
              sitesWithoutPosition > 0 && t('configuration.withoutPosition', { count: sitesWithoutPosition })
            }
          />
        </ListGroup>
        <ListGroup title={t('configuration.work')}>
          <CollectionRow collection={skills} count={progress.skills} />
          <CollectionRow collection={services} count={progress.services} />
          <CollectionRow collection={templates} count={progress.templates} />
        </ListGroup>
        <ListGroup title={t('configuration.people')}>
          <CollectionRow collection={technicians} count={progress.technicians} />
          {user.role === 'admin' && <CollectionRow collection={accounts} count={progress.users} />}
          <ListRow
            icon="event-busy"
            tone={requestedAbsences > 0 ? 'amber' : 'info'}
            title={t('absence.title')}
            subtitle={t('absence.waiting', { count: requestedAbsences })}
            onPress={() => navigation.navigate('AbsenceApprovals')}
          />
        </ListGroup>
        <ListGroup title={t('configuration.company')}>
          <ListRow
            icon="settings"
            title={t('company.title')}
            subtitle={[company.name, company.timeZone, company.currency].join(' · ')}
            onPress={onEditCompany}
          />
        </ListGroup>
      </Columns>
    </View>
  );
}
