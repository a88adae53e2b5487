import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import './styles/base.css';
import { CrashGuard } from './components/CrashGuard';
import { OfflineBar } from './components/OfflineBar';
import { Toasts } from './components/Toasts';
import { Portal } from './Portal';
import { queryClient } from './services/cache';
import { followSession } from './services/session';

followSession();

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <CrashGuard>
        <OfflineBar />
        <Portal />
        <Toasts />
      </CrashGuard>
    </QueryClientProvider>
  </StrictMode>,
);
