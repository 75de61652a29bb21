import type { ReactNode } from 'react';
import { VisitReviewPane } from '../components/review/visit-review-pane';
import { useAppNavigation, useParams } from '@/navigation';

export function VisitReviewScreen(): ReactNode {
  const { id } = useParams<'VisitReview'>();
  const navigation = useAppNavigation();
  return <VisitReviewPane key={id} visitId={id} onSettled={() => navigation.goBack()} />;
}
