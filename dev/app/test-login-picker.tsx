import type { SignInExtraProps } from '@/account/sign-in-screen';
import { Button, Text } from '@/components/kit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TEST_LOGINS, TEST_PASSWORD } from '../test-logins';

export function TestLoginPicker({ signIn }: SignInExtraProps): ReactNode {
  return (
    <View className="mt-3 gap-3 border-t border-night-line pt-5">
      <Text variant="overline" className="text-night-subtle">
        Test logins
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {TEST_LOGINS.map(({ label, ...login }) => (
          <Button
            key={label}
            compact
            variant="onDark"
            label={label}
            className="grow basis-2/5 border border-night-line"
            onPress={() => signIn({ ...login, password: TEST_PASSWORD })}
          />
        ))}
      </View>
    </View>
  );
}
