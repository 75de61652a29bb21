import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Navigator } from './navigator';
import { slots } from './slots';
import { FirstPasswordScreen } from '@/account/first-password-screen';
import { SignInScreen, type SignInExtraProps } from '@/account/sign-in-screen';
import { useApiQuery } from '@/api';
import { updateIdentity, useSession } from '@/stores/session';

export interface HandIns {
  /** Rendered under the sign-in form. */
  SignInExtra?: ComponentType<SignInExtraProps>;
  /** Rendered while someone is signed in. */
  SignedInExtra?: ComponentType;
}

function IdentityRefresher(): null {
  const { data: identity } = useApiQuery('getMe', {});
  useEffect(() => {
    if (identity) void updateIdentity(identity);
  }, [identity]);
  return null;
}

export function Gate({ SignInExtra, SignedInExtra }: HandIns): ReactNode {
  const user = useSession(({ session }) => session?.user);
  const [issuedPassword, setIssuedPassword] = useState('');
  if (!user) return <SignInScreen Extra={SignInExtra} onIssuedPassword={setIssuedPassword} />;
  if (user.mustChangePassword) return <FirstPasswordScreen issuedPassword={issuedPassword} />;
  return (
    <slots.Provider key={`${user.id} ${user.role}`}>
      <IdentityRefresher />
      <Navigator role={user.role} />
      {SignedInExtra && <SignedInExtra />}
    </slots.Provider>
  );
}
