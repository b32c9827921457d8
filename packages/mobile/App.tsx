// The root view. The entry point builds the runtime and hands it in.

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Suspense, use, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RuntimeContext } from './src/context/RuntimeContext';
import { ThemeProvider } from './src/context/ThemeContext';
import type { Runtime } from './src/drive/runtime';
import { RootNavigation } from './src/navigation/RootNavigation';

interface AppProps {
  runtime: Promise<Runtime>;
}

/** The services own caching, retries and connectivity; queries only track requests. */
const REQUEST_DEFAULTS = {
  gcTime: 0,
  networkMode: 'always',
  retry: false,
} as const;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { ...REQUEST_DEFAULTS, refetchOnWindowFocus: false },
      mutations: REQUEST_DEFAULTS,
    },
  });
}

function LoadedApp({ runtime }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  return (
    <RuntimeContext value={use(runtime)}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>
          <RootNavigation />
        </ThemeProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}

export function App({ runtime }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Suspense>
          <LoadedApp runtime={runtime} />
        </Suspense>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
