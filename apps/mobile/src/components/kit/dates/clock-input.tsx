import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dateIn, timeIn, toInstant } from '@roundbook/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../controls/button';
import { PickerButton } from '../controls/picker-button';
import { Touchable } from '../controls/touchable';
import { Sheet } from '../overlays/sheet';
import { useFormat, useToday } from '@/hooks';
import { colors } from '@/theme';

export interface ClockInputProps {
  /** A date is `YYYY-MM-DD` and a time is `HH:MM`. */
  mode: 'date' | 'time';
  label: string;
  value: string | null | undefined;
  onChange(value: string | null): void;
  clearable?: boolean;
  invalid?: boolean;
  disabled?: boolean;
  /** Shown in place of the input; pressing it opens the picker. */
  children?: ReactNode;
}

// The picker runs in UTC, so that the phone's own zone can shift nothing.
const ZONE = 'UTC';
const FIRST_TIME_OFFERED = '08:00';

export function ClockInput({
  mode,
  value,
  onChange,
  clearable,
  children,
  ...button
}: ClockInputProps): ReactNode {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [draft, setDraft] = useState<Date | null>(null);
  const isDate = mode === 'date';

  function choose(moment: Date): void {
    setDraft(null);
    onChange((isDate ? dateIn : timeIn)(toInstant(moment), ZONE));
  }

  function open(): void {
    const current = new Date(
      isDate ? `${value || today}T12:00Z` : `${today}T${value || FIRST_TIME_OFFERED}Z`,
    );
    if (Platform.OS !== 'android') return setDraft(current);
    DateTimePickerAndroid.open({
      mode,
      value: current,
      timeZoneName: ZONE,
      is24Hour: true,
      onValueChange: (_, moment) => choose(moment),
    });
  }

  return (
    <>
      {children ? (
        <Touchable accessibilityHint={button.label} onPress={open} className="shrink grow active:opacity-70">
          {children}
        </Touchable>
      ) : (
        <PickerButton
          {...button}
          text={value && isDate ? format.date(value) : value}
          icon={isDate ? 'event' : 'schedule'}
          onPress={open}
          onClear={clearable ? () => onChange(null) : undefined}
        />
      )}
      {draft && (
        <Sheet
          title={button.label}
          onClose={() => setDraft(null)}
          footer={<Button label={t('actions.done')} onPress={() => choose(draft)} />}
        >
          <DateTimePicker
            mode={mode}
            display={isDate ? 'inline' : 'spinner'}
            value={draft}
            onValueChange={(_, moment) => setDraft(moment)}
            timeZoneName={ZONE}
            locale={i18n.language}
            themeVariant="light"
            accentColor={colors.primary.DEFAULT}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </>
  );
}
