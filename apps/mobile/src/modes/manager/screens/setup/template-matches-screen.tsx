import { TEMPLATE_LEVELS, templateLevel, type TemplateScope } from '@roundbook/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepNumber } from '../../components/configuration/step-number';
import { ScopePickers } from '../../components/templates/scope-pickers';
import { useTemplateMatches } from '../../components/templates/use-template-matches';
import { Banner, Card, Chip, ListGroup, ListRow, QueryView, Screen, Text } from '@/components/kit';
import { useAppNavigation } from '@/navigation';

export function TemplateMatchesScreen(): ReactNode {
  const { t } = useTranslation('setup');
  const navigation = useAppNavigation();
  const [work, setWork] = useState<TemplateScope>({ clientId: null, contractId: null, serviceId: null });
  const query = useTemplateMatches(work);

  return (
    <Screen>
      <Card className="gap-4">
        <Text variant="secondary">{t('template.whichWinsHint')}</Text>
        <ScopePickers value={work} onChange={setWork} />
      </Card>
      <QueryView query={query}>
        {({ matches }) => (
          <>
            {matches.length === 0 && (
              <Banner tone="amber" title={t('template.noMatch')} message={t('template.noMatchHint')} />
            )}
            <ListGroup>
              {TEMPLATE_LEVELS.map((level, index) => {
                const template = matches.find((match) => templateLevel(match) === level);
                const wins = template !== undefined && template === matches[0];
                return (
                  <ListRow
                    key={level}
                    leading={<StepNumber number={index + 1} highlighted={wins} />}
                    title={t(`template.levels.${level}`)}
                    subtitle={template?.name ?? t('template.noTemplate')}
                    selected={wins}
                    trailing={
                      template && (
                        <Chip
                          tone={wins ? 'success' : 'neutral'}
                          label={t(wins ? 'template.wins' : 'template.outranked')}
                        />
                      )
                    }
                    onPress={template && (() => navigation.navigate('Template', { id: template.id }))}
                  />
                );
              })}
            </ListGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
