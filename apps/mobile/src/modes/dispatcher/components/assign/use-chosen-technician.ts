import type { ApiReply } from '@roundbook/contract';
import { useState } from 'react';
import { suggestionOf } from './suggestion';

type Ranking = ApiReply<'listCandidates'>;

/** Suggests once for each day, so that a live change of ranking cannot swap the person under the button. */
export function useChosenTechnician(
  ranking: Ranking | undefined,
): [string | undefined, (id: string) => void] {
  const [pickedId, pick] = useState<string>();
  const [suggested, setSuggested] = useState<{ date: string; id: string | undefined }>();
  if (ranking && ranking.date !== suggested?.date)
    setSuggested({
      date: ranking.date,
      id: suggestionOf(ranking.candidates, ranking.intervention.technicianId),
    });
  return [pickedId ?? suggested?.id, pick];
}
