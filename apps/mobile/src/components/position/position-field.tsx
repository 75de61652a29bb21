import { formatPosition, parsePosition, type Position } from '@roundbook/domain';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoadCheck } from './road-check';
import { TextField, useField, type BoundFieldProps } from '@/components/kit';
import { useDebounced } from '@/hooks';

/** What a `PositionField` starts with. */
export function positionText(position: Position | null | undefined): string {
  return position ? formatPosition(position) : '';
}

/** One box for coordinates or a maps link, for the schema's `typedPosition` to read. */
export function PositionField<Values extends FieldValues>(props: BoundFieldProps<Values>): ReactNode {
  const { t } = useTranslation('setup');
  const { control } = useField(props);
  const position = parsePosition(useDebounced(String(control.value ?? '')));
  const place = (chosen: Position): void => control.onChange(formatPosition(chosen));
  return (
    <View className="gap-2">
      <TextField
        {...props}
        placeholder={t('position.placeholder')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {position && <RoadCheck position={position} onCorrect={place} />}
    </View>
  );
}
