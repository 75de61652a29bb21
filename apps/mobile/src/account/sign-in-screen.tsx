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

interface SignInScreenProps {
  Extra?: ComponentType<SignInExtraProps>;
  /** Given the password when it must now be replaced, so that nobody types it twice. */
  onIssuedPassword(password: string): void;
}

const NAME_INPUT = {
  dark: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

export function SignInScreen({ Extra, onIssuedPassword }: SignInScreenProps): ReactNode {
  const { t } = useTranslation('shell');
  const api = useApi();
  const { ended, lastCompanyCode } = useSession();
  const signIn: SignInExtraProps['signIn'] = async (body) => {
    const session = await api.signIn({ body });
    onIssuedPassword(session.user.mustChangePassword ? body.password : '');
    await startSession(session);
  };
  const form = useAppForm({
    schema: credentials,
    defaultValues: {
      companyCode: ended?.company.code ?? lastCompanyCode ?? '',
      username: ended?.reason === 'expired' ? ended.user.username : '',
      password: '',
    },
    onSubmit: signIn,
  });
  const hints = {
    signedOut: t('signIn.hint'),
    expired: t('signIn.expired'),
    deactivated: errorCatalogue.userDeactivated[currentLanguage()],
  };

  return (
    <Entrance title={t('signIn.title')} hint={hints[ended?.reason ?? 'signedOut']}>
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
