import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SessionCompany, SessionUser } from '@roundbook/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { onStoredElsewhere } from '@/device/other-tabs';
import { tokenStorage } from '@/device/token-storage';

const IDENTITY_KEY = 'roundbook.identity';
const COMPANY_CODE_KEY = 'roundbook.companyCode';

export interface Identity {
  user: SessionUser;
  company: SessionCompany;
}

interface Session extends Identity {
  token: string;
}

interface SessionEnd extends Identity {
  reason: 'signedOut' | 'expired' | 'deactivated';
}

type SessionEndListener = (end: SessionEnd) => void | Promise<void>;

const endListeners = new Set<SessionEndListener>();

interface SessionState {
  session: Session | null;
  ended: SessionEnd | null;
  /** From the last sign-in before the app was started. */
  lastCompanyCode: string | null;
}

export const useSession = create<SessionState>(() => ({
  session: null,
  ended: null,
  lastCompanyCode: null,
}));

/** Who is signed in. A screen that is closing after sign-out still sees who it was. */
export function useIdentity(): Identity {
  const identity = useSession(({ session, ended }) => session ?? ended);
  if (!identity) throw new Error('useIdentity needs a signed-in user');
  return identity;
}

/** Needs no network, so that the app opens wherever the phone is. */
export async function restoreSession(): Promise<void> {
  const [token, identity, lastCompanyCode] = await Promise.all([
    tokenStorage.read(),
    AsyncStorage.getItem(IDENTITY_KEY),
    AsyncStorage.getItem(COMPANY_CODE_KEY),
  ]);
  useSession.setState({ lastCompanyCode });
  if (token && identity) useSession.setState({ session: { ...(JSON.parse(identity) as Identity), token } });
}

export async function startSession({ token, ...identity }: Session): Promise<void> {
  await AsyncStorage.setItem(IDENTITY_KEY, JSON.stringify(identity));
  await AsyncStorage.setItem(COMPANY_CODE_KEY, identity.company.code);
  await tokenStorage.write(token);
  useSession.setState({ session: { ...identity, token }, ended: null });
}

export async function updateIdentity(identity: Identity): Promise<void> {
  const { session } = useSession.getState();
  if (session?.user.id !== identity.user.id) return;
  // An unchanged session keeps its reference, since nearly every component subscribes to it.
  useSession.setState({ session: replaceEqualDeep(session, { ...identity, token: session.token }) });
  await AsyncStorage.setItem(IDENTITY_KEY, JSON.stringify(identity));
}

export async function endSession(reason: SessionEnd['reason']): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return;
  const ended = { user: session.user, company: session.company, reason };
  const listeners = [...endListeners];
  useSession.setState({ session: null, ended });
  await Promise.all([
    tokenStorage.clear(),
    AsyncStorage.removeItem(IDENTITY_KEY),
    ...listeners.map((listener) => listener(ended)),
  ]);
}

/** A session that ends in one browser tab ends in all, so that none is left showing its work. */
export function followOtherTabs(): () => void {
  return onStoredElsewhere(async (key) => {
    if (key === IDENTITY_KEY && (await AsyncStorage.getItem(key)) === null) await endSession('expired');
  });
}

export function onSessionEnd(listener: SessionEndListener): () => void {
  endListeners.add(listener);
  return () => void endListeners.delete(listener);
}
