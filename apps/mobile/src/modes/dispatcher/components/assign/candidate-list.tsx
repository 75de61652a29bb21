import type { Intervention } from '@roundbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { nameMatches } from '../work/name-matches';
import { CandidateCard, type Choice } from './candidate-card';
import { suggestionOf } from './suggestion';
import { Button, EmptyState, SearchBox } from '@/components/kit';

const PAGE = 12;
const FEW = 5;

interface CandidateListProps {
  choices: readonly Choice[];
  /** Missing when the choices are not ranked. */
  rankedFor: Intervention | undefined;
  chosen: Choice | undefined;
  onChoose(technicianId: string): void;
}

export function CandidateList({ choices, rankedFor, chosen, onChoose }: CandidateListProps): ReactNode {
  const { t } = useTranslation(['board', 'common']);
  const [search, setSearch] = useState('');
  const [limit, setLimit] = useState(PAGE);
  const suggestedId = rankedFor && suggestionOf(choices, rankedFor.technicianId);
  const place = ({ technician }: Choice): number => Number(technician.id !== suggestedId);
  const found = choices
    .filter(({ technician }) => nameMatches(technician, search))
    .sort((a, b) => place(a) - place(b));
  const shown = found.filter((choice, index) => index < limit || choice === chosen);
  const tabStop = shown.find((choice) => choice === chosen) ?? shown[0];

  function badgeOf(choice: Choice): string | undefined {
    if (choice.technician.id === rankedFor?.technicianId) return t('assign.current');
    return rankedFor && choice === choices[0] && choice.warnings.length === 0 ? t('assign.best') : undefined;
  }

  return (
    <>
      {choices.length > FEW && <SearchBox label={t('filters.name')} value={search} onChange={setSearch} />}
      {found.length === 0 && (
        <EmptyState icon="engineering" title={t(search ? 'board.noMatch' : 'board.noTechnicians')} />
      )}
      <View role="radiogroup" aria-label={t('assign.technicians')} className="gap-2">
        {shown.map((choice) => (
          <CandidateCard
            key={choice.technician.id}
            choice={choice}
            badge={badgeOf(choice)}
            needsSkills={Boolean(rankedFor?.requiredSkillIds.length)}
            selected={choice === chosen}
            isTabStop={choice === tabStop}
            onPress={() => onChoose(choice.technician.id)}
          />
        ))}
      </View>
      {found.length > shown.length && (
        <Button variant="link" label={t('common:actions.showMore')} onPress={() => setLimit(limit + PAGE)} />
      )}
    </>
  );
}
