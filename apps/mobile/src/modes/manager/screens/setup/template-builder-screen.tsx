import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TemplateBuilder } from '../../components/templates/template-builder';
import { useApiQuery } from '@/api';
import { QueryView, Screen, SkeletonCards } from '@/components/kit';
import { ScreenHeader, useParams } from '@/navigation';

const BLANK = { name: '', clientId: null, contractId: null, serviceId: null, fields: [] };

export function TemplateBuilderScreen(): ReactNode {
  const { t } = useTranslation('setup');
  const { id, copyOf } = useParams<'TemplateBuilder'>();
  const sourceId = id ?? copyOf;
  const source = useApiQuery('getTemplate', sourceId ? { params: { id: sourceId } } : null);
  if (!sourceId) return <TemplateBuilder initial={BLANK} />;
  return (
    <>
      {id && <ScreenHeader title={t('collections.templates.edit')} />}
      <QueryView
        query={source}
        loading={
          <Screen>
            <SkeletonCards />
          </Screen>
        }
      >
        {(template) =>
          id ? (
            <TemplateBuilder record={template} initial={template} />
          ) : (
            <TemplateBuilder
              initial={{ ...template, name: t('template.copyName', { name: template.name }) }}
            />
          )
        }
      </QueryView>
    </>
  );
}
