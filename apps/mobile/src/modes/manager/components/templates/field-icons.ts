import type { FieldType } from '@roundbook/domain';
import type { IconName } from '@/components/kit';

export const FIELD_ICONS: Record<FieldType, IconName> = {
  text: 'notes',
  number: 'tag',
  bool: 'toggle-on',
  choice: 'list',
  photo: 'photo-camera',
  signature: 'draw',
};
