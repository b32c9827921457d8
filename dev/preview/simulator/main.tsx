// The simulator page's entry point.

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { Simulator } from './Simulator';
import '../controls/controls.css';
import './layout.css';
import './panels.css';

// The dev server is local, so it answers while the computer is offline too.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

createRoot(document.getElementById('simulator')!).render(
  <QueryClientProvider client={queryClient}>
    <Simulator />
  </QueryClientProvider>
);
