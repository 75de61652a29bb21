import { credentials, errorCatalogue, type ApiRequest } from '@roundbook/contract';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Entrance, EntranceAlert } from './entrance';
import { useApi } from '@/api';
import { Button, PasswordField, Text, TextField, useAppForm } from '@/components/kit';
import { currentLanguage } from '@/i18n';
import { startSession, useSession } from '@/stores/session';

export interface SignInExtraProps {
  signIn(typed: ApiRequest<'signIn'>['body']): Promise<void>;
}

const WHY_SIGNED_OUT = {
  signedOut: null,
  expired: errorCatalogue.unauthenticated,
  deactivated: errorCatalogue.userDeactivated,
};

const NAME_INPUT = {
  dark: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

export function SignInScreen({ Extra }: { Extra?: ComponentType<SignInExtraProps> }): ReactNode {
  const { t } = useTranslation('shell');
  const api = useApi();
  const ended = useSession((state) => state.ended);
  const signIn: SignInExtraProps['signIn'] = async (body) => startSession(await api.signIn({ body }));
  const form = useAppForm({
    schema: credentials,
    defaultValues: {
      companyCode: ended?.company.code ?? '',
      username: ended?.reason === 'expired' ? ended.user.username : '',
      password: '',
    },
    onSubmit: signIn,
  });
  const whySignedOut = ended && WHY_SIGNED_OUT[ended.reason]?.[currentLanguage()];

  return (
    <Entrance title={t('signIn.title')} hint={whySignedOut ?? t('signIn.hint')}>
      <TextField
        {...NAME_INPUT}
        form={form}
        name="companyCode"
        label={t('signIn.companyCode')}
        onSubmitEditing={() => form.setFocus('username')}
      />
      <TextField
        {...NAME_INPUT}
        form={form}
        name="username"
        label={t('signIn.username')}
        autoComplete="username"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        dark
        form={form}
        name="password"
        label={t('signIn.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <EntranceAlert message={form.failure} />
      <Button label={t('signIn.title')} busy={form.isSaving} onPress={form.submit} className="mt-2" />
      <View className="mt-3 gap-0.5">
        <Text variant="secondary" className="text-center text-night-subtle">
          {t('signIn.noAccount')}
        </Text>
        <Text variant="label" className="text-center text-night-text">
          {t('signIn.contact')}
        </Text>
      </View>
      {Extra && <Extra signIn={signIn} />}
    </Entrance>
  );
}
