import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import './styles/base.css';
import { CrashGuard } from './components/CrashGuard';
import { Toasts } from './components/Toasts';
import { Portal } from './Portal';
import { queryClient } from './services/api';

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <CrashGuard>
        <Portal />
      </CrashGuard>
      <Toasts />
    </QueryClientProvider>
  </StrictMode>,
);
