import { formatPosition, parsePosition, type Position } from '@roundbook/domain';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PositionMap } from './position-map';
import { RoadCheck } from './road-check';
import { Button, TextField, useField, type BoundFieldProps } from '@/components/kit';
import { useDebounced } from '@/hooks';

/** What a `PositionField` starts with. */
export function positionText(position: Position | null | undefined): string {
  return position ? formatPosition(position) : '';
}

/** One box for coordinates or a maps link, for the schema's `typedPosition` to read. */
export function PositionField<Values extends FieldValues>(props: BoundFieldProps<Values>): ReactNode {
  const { t } = useTranslation('setup');
  const { control } = useField(props);
  const [showsMap, setShowsMap] = useState(false);
  const typed = String(control.value ?? '');
  const position = parsePosition(typed);
  const settled = parsePosition(useDebounced(typed));
  const place = (chosen: Position): void => control.onChange(formatPosition(chosen));
  return (
    <View className="gap-2">
      <TextField
        {...props}
        placeholder={t('position.placeholder')}
        autoCapitalize="none"
        autoCorrect={false}
        hint={showsMap ? t('position.tapHint') : props.hint}
        trailing={
          <Button
            compact
            variant="link"
            icon={showsMap ? 'expand-less' : 'map'}
            label={t('position.toggle')}
            aria-label={t(showsMap ? 'position.hideMap' : 'position.showMap')}
            onPress={() => setShowsMap(!showsMap)}
          />
        }
      />
      {showsMap && <PositionMap position={position} onPlace={place} />}
      {settled && <RoadCheck position={settled} onCorrect={place} />}
    </View>
  );
}
