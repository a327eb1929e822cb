import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ConfirmationHost } from '../../components/ui/ConfirmationHost';
import { useAccountQueryClient } from '../../hooks/useAccountQueryClient';
import { AccountGuard } from './AccountGuard';
import { StartupScreen } from './StartupScreen';

function RestoredContent() {
  return useIsRestoring() ? <StartupScreen /> : <AccountGuard />;
}

/** Mounted once per account, so no cached row or listener passes from one account to the next. */
export function SignedInLayout() {
  const providerProps = useAccountQueryClient();
  return (
    <GestureHandlerRootView>
      <PersistQueryClientProvider {...providerProps}>
        <RestoredContent />
        <ConfirmationHost />
      </PersistQueryClientProvider>
    </GestureHandlerRootView>
  );
}
