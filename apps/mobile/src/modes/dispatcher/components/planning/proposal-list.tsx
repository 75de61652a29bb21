import type { LeftOverWork, PlanMove, PlanProposal } from '@roundbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanRun } from '../../hooks/use-planning';
import { LeftOverCard, MoveCard } from './proposal-cards';
import { EmptyState, PagedList } from '@/components/kit';

interface ProposalListProps {
  planId: string;
  proposal: PlanProposal;
  part: 'moves' | 'leftOver';
  header?: ReactNode;
}

export function ProposalList({ planId, proposal, part, header }: ProposalListProps): ReactNode {
  const { t } = useTranslation('planning');
  const { refetch } = usePlanRun(planId);
  return (
    <PagedList<PlanMove | LeftOverWork>
      key={part}
      query={{ data: proposal[part], error: null, refetch }}
      keyOf={({ id }) => id}
      renderItem={(item) => ('to' in item ? <MoveCard move={item} /> : <LeftOverCard work={item} />)}
      header={header}
      empty={
        !header && (
          <EmptyState
            icon="check-circle-outline"
            title={t(part === 'moves' ? 'proposal.noMoves' : 'proposal.allPlaced')}
          />
        )
      }
    />
  );
}
