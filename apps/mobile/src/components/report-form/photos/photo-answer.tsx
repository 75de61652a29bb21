import { LIMITS, reportPhotoIds, type ReportContent } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AnswerProps } from '../answer-props';
import { PhotoInput } from './photo-input';
import { Text, toast } from '@/components/kit';

const limit = LIMITS.photosPerReport;

function roomAmong(photos: ReportContent['photos']): number {
  return limit - reportPhotoIds({ photos }).length;
}

export function PhotoAnswer({ host, field, value, onChange, disabled }: AnswerProps<string[]>): ReactNode {
  const { t } = useTranslation('technician');
  const room = roomAmong(useWatch({ control: host.control, name: 'photos' }));

  // Photos come in one by one, perhaps to two fields at once, so each looks at the report as it then stands.
  function add(id: string): void {
    const photos = host.getValues('photos');
    if (roomAmong(photos) > 0) onChange([...photos[field.key], id]);
    else toast.info(t('photos.full', { limit }));
  }

  return (
    <>
      <PhotoInput
        label={field.label}
        ids={value}
        room={room}
        disabled={disabled}
        purpose={host.photoPurpose?.(field)}
        beforePicking={host.beforePicking}
        whileAdding={host.whileAdding}
        onAdd={add}
        onRemove={(id) => onChange(host.getValues('photos')[field.key].filter((other) => other !== id))}
      />
      {!disabled && room < limit && (
        <Text variant="caption" tabular className="font-normal">
          {room > 0 ? t('photos.used', { used: limit - room, limit }) : t('photos.full', { limit })}
        </Text>
      )}
    </>
  );
}
