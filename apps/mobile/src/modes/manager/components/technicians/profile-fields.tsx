import type { Technician, technicianInput } from '@roundbook/contract';
import { EMPLOYMENTS } from '@roundbook/domain';
import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { asTyped } from '../rates/as-typed';
import {
  ChipsField,
  Columns,
  MoneyField,
  NumberField,
  SegmentedField,
  TextField,
  TimeField,
  useField,
  type BoundFieldProps,
} from '@/components/kit';
import { SkillsField } from '@/components/pickers/skills-picker';
import { PositionField, positionText } from '@/components/position/position-field';
import { useFormat } from '@/hooks';

type Profile = z.input<typeof technicianInput>;

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** What `ProfileFields` start with. */
export function typedProfile(profile: Pick<Technician, keyof Profile>): Profile {
  const { dailyHours, subcontractRate, base } = profile;
  return {
    ...profile,
    dailyHours: asTyped(dailyHours),
    subcontractRate: asTyped(subcontractRate),
    base: positionText(base),
  };
}

/** A technician's skills, terms, hours and base. */
export function ProfileFields<Values extends Profile>({
  form,
}: Pick<BoundFieldProps<Values>, 'form'>): ReactNode {
  const { t } = useTranslation(['setup', 'common']);
  const format = useFormat();
  const field = (name: Exclude<keyof Profile, 'displayName'>): BoundFieldProps<Values> => ({
    form,
    name: name as Path<Values>,
    label: t(`technician.${name}`),
  });
  const isSubcontractor = useField(field('employment')).control.value === 'subcontractor';
  const hasWrongRate = useField(field('subcontractRate')).control.invalid;

  return (
    <>
      <SkillsField optional canAdd {...field('skillIds')} />
      <SegmentedField
        {...field('employment')}
        options={EMPLOYMENTS.map((value) => ({ value, label: t(`common:employments.${value}`) }))}
      />
      {(isSubcontractor || hasWrongRate) && (
        <Columns minWidth={200}>
          <TextField {...field('firm')} optional />
          <MoneyField {...field('subcontractRate')} per="h" />
        </Columns>
      )}
      <Columns>
        <NumberField {...field('dailyHours')} hint={t('technician.dailyHoursHint')} unit="h" />
        <TimeField {...field('shiftStart')} />
      </Columns>
      <ChipsField
        {...field('workingWeekdays')}
        options={WEEKDAYS.map((value) => ({ value, label: format.weekday(value) }))}
      />
      <PositionField {...field('base')} hint={t('technician.baseHint')} optional />
    </>
  );
}
