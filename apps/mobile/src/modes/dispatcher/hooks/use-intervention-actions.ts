import {
  ApiError,
  assignmentWarnings,
  type ApiRequest,
  type Intervention,
  type InterventionSummary,
} from '@roundbook/contract';
import { isDeployed, isUnderWay, type AssignmentWarningKind } from '@roundbook/domain';
import { useTranslation } from 'react-i18next';
import { useWarningText } from '../components/assignment-warnings/use-warning-text';
import { useApiMutation } from '@/api';
import { confirm, toast } from '@/components/kit';

type Held = Pick<InterventionSummary, 'id' | 'version' | 'status' | 'technicianName'>;
type Change<
  Name extends 'updateIntervention' | 'rescheduleIntervention' | 'cancelIntervention' | 'pinIntervention',
> = (id: string, body: ApiRequest<Name>['body']) => Promise<Intervention>;
type Attempt = (overrides: AssignmentWarningKind[]) => Promise<Intervention>;

/** Sends a change. If the server warns of it, asks, and sends it again with the override. */
function useOverriding(): (attempt: Attempt) => Promise<Intervention> {
  const { t } = useTranslation('dispatch');
  const textOf = useWarningText();
  return (attempt) =>
    attempt([]).catch(async (error: unknown) => {
      if (!(error instanceof ApiError) || error.code !== 'overrideNeeded') throw error;
      const warnings = assignmentWarnings.parse(error.details.warnings);
      const accepted = await confirm({
        title: t('warnings.confirmTitle', { name: error.details.technicianName }),
        message: warnings.map(textOf).join('\n'),
        confirmLabel: t('warnings.confirm'),
      });
      if (!accepted) throw error;
      return attempt(warnings.map(({ kind }) => kind));
    });
}

export function useCreateIntervention(): (
  body: ApiRequest<'createIntervention'>['body'],
) => Promise<Intervention> {
  const { mutateAsync } = useApiMutation('createIntervention');
  return (body) => mutateAsync({ body });
}

export function useUpdateIntervention(): Change<'updateIntervention'> {
  const { mutateAsync } = useApiMutation('updateIntervention');
  const overriding = useOverriding();
  return (id, body) =>
    overriding((overrides) => mutateAsync({ params: { id }, body: { ...body, overrides } }));
}

export function useReschedule(): Change<'rescheduleIntervention'> {
  const { mutateAsync } = useApiMutation('rescheduleIntervention');
  const overriding = useOverriding();
  return (id, body) =>
    overriding((overrides) => mutateAsync({ params: { id }, body: { ...body, overrides } }));
}

export function useCancelIntervention(): Change<'cancelIntervention'> {
  const { mutateAsync } = useApiMutation('cancelIntervention');
  return (id, body) => mutateAsync({ params: { id }, body });
}

export function usePin(): Change<'pinIntervention'> {
  const { mutateAsync } = useApiMutation('pinIntervention');
  return (id, body) => mutateAsync({ params: { id }, body });
}

/** What taking this work back would do to its technician, if they know of it. */
export function useWithdrawalText(): (work: Held) => string | undefined {
  const { t } = useTranslation('dispatch');
  return ({ status, technicianName: name }) =>
    isDeployed(status)
      ? t(isUnderWay(status) ? 'detail.endsVisit' : 'detail.leavesPhone', { name })
      : undefined;
}

export function useUnassign(): (work: Held) => Promise<void> {
  const { t } = useTranslation('dispatch');
  const { mutateAsync } = useApiMutation('unassignIntervention');
  const withdrawalText = useWithdrawalText();
  return async (work) => {
    const question = {
      title: t('detail.unassignTitle', { name: work.technicianName }),
      message: withdrawalText(work),
      confirmLabel: t('detail.unassign'),
      destructive: true,
    };
    if (isDeployed(work.status) && !(await confirm(question))) return;
    const { number } = await mutateAsync({ params: { id: work.id }, body: { version: work.version } });
    toast.success(t('detail.unassigned', { number }));
  };
}
