import './panel.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';

import { PreviewPage } from './PreviewPage';

const POLL_INTERVAL_MS = 1000;

const queryClient = new QueryClient({
  defaultOptions: { queries: { refetchInterval: POLL_INTERVAL_MS, networkMode: 'always', retry: false } },
});

createRoot(document.getElementById('root')).render(
  <QueryClientProvider client={queryClient}>
    <PreviewPage />
  </QueryClientProvider>,
);
