import type { ReactNode } from 'react';
import { accounts } from '../../components/accounts/accounts';
import { clients } from '../../components/clients/clients';
import { contracts } from '../../components/contracts/contracts';
import { ClientFilter } from '../../components/records/client-filter';
import { RecordBrowser } from '../../components/records/record-browser';
import { RecordPage } from '../../components/records/record-detail';
import { services } from '../../components/services/services';
import { sites } from '../../components/sites/sites';
import { skills } from '../../components/skills/skills';
import { technicians } from '../../components/technicians/technicians';
import { templates } from '../../components/templates/templates';
import { useParams } from '@/navigation';

export const AccountsScreen = (): ReactNode => <RecordBrowser collection={accounts} />;
export const ClientsScreen = (): ReactNode => <RecordBrowser collection={clients} />;
export const ServicesScreen = (): ReactNode => <RecordBrowser collection={services} />;
export const SkillsScreen = (): ReactNode => <RecordBrowser collection={skills} />;
export const TechniciansScreen = (): ReactNode => <RecordBrowser collection={technicians} />;

export function ContractsScreen(): ReactNode {
  const { clientId } = useParams<'Contracts'>();
  return (
    <RecordBrowser collection={contracts} filter={{ clientId }}>
      <ClientFilter />
    </RecordBrowser>
  );
}

export const AccountScreen = (): ReactNode => <RecordPage collection={accounts} />;
export const ClientScreen = (): ReactNode => <RecordPage collection={clients} />;
export const ContractScreen = (): ReactNode => <RecordPage collection={contracts} />;
export const ServiceScreen = (): ReactNode => <RecordPage collection={services} />;
export const SiteScreen = (): ReactNode => <RecordPage collection={sites} />;
export const SkillScreen = (): ReactNode => <RecordPage collection={skills} />;
export const TechnicianScreen = (): ReactNode => <RecordPage collection={technicians} />;
export const TemplateScreen = (): ReactNode => <RecordPage collection={templates} />;
