import './configure-zod';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { httpServer, type Server } from '@/api/server';
import { ServerProvider } from '@/api/server-provider';
import { ConfirmHost, ErrorBoundary, ToastHost } from '@/components/kit';
import { RootView } from '@/device/root-view';
import { Gate, type HandIns } from '@/navigation/gate';
import { noteActivity } from '@/stores/activity';
import { restoreLanguage } from '@/stores/language';
import { followOtherTabs, restoreSession } from '@/stores/session';
import { FONT_FILES } from '@/theme/font-files';

void SplashScreen.preventAutoHideAsync();

/** A font or a stored setting that cannot be read does not keep the app from opening. */
function useIsReady(): boolean {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [restored, setRestored] = useState(false);
  const isReady = restored && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void Promise.allSettled([restoreLanguage(), restoreSession()]).then(() => setRestored(true));
  }, []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}

export function App({
  server = httpServer,
  SignInExtra,
  SignedInExtra,
}: HandIns & { server?: Server }): ReactNode {
  const isReady = useIsReady();
  useEffect(() => followOtherTabs(), []);
  return (
    <RootView onActivity={noteActivity}>
      <StatusBar style="light" />
      {isReady && (
        <SafeAreaProvider>
          <ErrorBoundary>
            <ServerProvider server={server}>
              <ConfirmHost />
              <Gate SignInExtra={SignInExtra} SignedInExtra={SignedInExtra} />
            </ServerProvider>
          </ErrorBoundary>
          <ToastHost />
        </SafeAreaProvider>
      )}
    </RootView>
  );
}
