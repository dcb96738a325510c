import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Fragment, type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { AppError } from '../../common/app-error';
import { getErrorMessage } from '../../common/error-messages';
import type { Observable } from '../../platform/core';
import { useRuntime } from '../../runtime/context';
import { useObservable, useSelector } from '../../runtime/hooks';
import { OverlayProvider, ThemeProvider, useOverlays, useTheme } from '../../ui';
import { AppLockGate } from '../settings';
import { AlertDialog, OverscanProvider } from '../tv';

/** A failed request is not repeated: the hub can count it as a failed login, and screens offer Retry. */
const QUERY_DEFAULTS = { queries: { retry: false, networkMode: 'always' } } as const;

function useErrorSnackbar(errorSource: Observable<AppError | null>): void {
  const error = useObservable(errorSource);
  const { showSnackbar } = useOverlays();
  useEffect(() => {
    if (error) showSnackbar(getErrorMessage(error));
  }, [error, showSnackbar]);
}

function Navigator(): ReactNode {
  const { colors, isDark, isTv } = useTheme();
  const { cacheError, records } = useRuntime();
  useErrorSnackbar(cacheError);
  useErrorSnackbar(records.error);
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }} />
      {isTv && <AlertDialog />}
    </>
  );
}

export function RootLayout(): ReactNode {
  const { preferences, platform } = useRuntime();
  const theme = useSelector(preferences, (value) => value.theme);
  const isSystemDark = useColorScheme() === 'dark';
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  useEffect(() => () => queryClient.clear(), [queryClient]);

  const { isTv } = platform.device.info;
  const InsetProvider = isTv ? OverscanProvider : Fragment;
  const isDark = theme === 'dark' || (theme !== 'light' && isSystemDark);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ThemeProvider isDark={isDark} isHighContrast={theme === 'highContrast'} isTv={isTv}>
        <QueryClientProvider client={queryClient}>
          <InsetProvider>
            <AppLockGate>
              <OverlayProvider>
                <Navigator />
              </OverlayProvider>
            </AppLockGate>
          </InsetProvider>
        </QueryClientProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
