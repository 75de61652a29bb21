import { LIMITS } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../content/icon';
import { IconButton } from './button';
import { Input, type InputProps } from './input';
import { useIsNarrow } from '@/hooks';

interface SearchBoxProps extends Pick<InputProps, 'label' | 'autoFocus' | 'className' | 'onSubmitEditing'> {
  value: string;
  onChange(value: string): void;
}

export function SearchBox({ value, onChange, ...props }: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <Input
      {...props}
      role="searchbox"
      placeholder={isNarrow ? t('actions.search') : props.label}
      value={value}
      onChangeText={onChange}
      maxLength={LIMITS.searchLength}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View className="-mr-1 pl-3">
          <Icon name="search" />
        </View>
      }
      trailing={
        value !== '' && <IconButton icon="close" label={t('form.clearSearch')} onPress={() => onChange('')} />
      }
    />
  );
}
