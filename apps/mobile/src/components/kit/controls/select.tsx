import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { Icon } from '../content/icon';
import { inputFrame } from './input-frame';
import type { Option } from './option';
import { colors, fonts } from '@/theme';

export interface SelectProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  placeholder?: string;
  invalid?: boolean;
  disabled?: boolean;
}

const TEXT = { fontFamily: fonts.normal, fontSize: 16, color: colors.ink.DEFAULT };

export function Select<const Value>({
  label,
  options,
  value,
  onChange,
  placeholder,
  invalid,
  disabled,
}: SelectProps<Value>): ReactNode {
  const { t } = useTranslation();
  return (
    <View className={inputFrame({ invalid, disabled })}>
      <Dropdown
        accessibilityLabel={label}
        data={[...options]}
        labelField="label"
        valueField="value"
        value={options.find((option) => option.value === value)}
        onChange={(option: Option<Value>) => onChange(option.value)}
        placeholder={placeholder ?? t('form.choose')}
        disable={disabled}
        autoScroll={false}
        renderRightIcon={() => <Icon name="expand-more" size={22} />}
        activeColor={colors.primary.faint}
        style={{ flex: 1, minHeight: 44, paddingHorizontal: 12 }}
        containerStyle={{ borderRadius: 10, overflow: 'hidden' }}
        itemTextStyle={TEXT}
        selectedTextStyle={TEXT}
        placeholderStyle={[TEXT, { color: colors.ink.subtle }]}
      />
    </View>
  );
}
