import { lazy, Suspense } from 'react';
import { Redirect, Route, Router, Switch } from 'wouter';
import { Frame } from './components/Frame';
import { SignedIn } from './components/SignedIn';
import { Loaded, Skeleton } from './components/States';
import { useRead } from './hooks/useRead';
import { StorefrontContext } from './hooks/useStorefront';
import BookingPage from './pages/booking/BookingPage';
import { slug } from './services/api';

const JobsPage = lazy(() => import('./pages/jobs/JobsPage'));
const JobPage = lazy(() => import('./pages/jobs/JobPage'));
const InvoicesPage = lazy(() => import('./pages/invoices/InvoicesPage'));
const InvoicePage = lazy(() => import('./pages/invoices/InvoicePage'));
const SharedGalleryPage = lazy(() => import('./pages/gallery/SharedGalleryPage'));

export function Portal() {
  return (
    <Suspense fallback={<Skeleton />}>
      <Switch>
        {/* An unbranded gallery must not name the company, even in its address. */}
        <Route path="/p/_gallery/:token" component={SharedGalleryPage} />
        <Route component={CompanySite} />
      </Switch>
    </Suspense>
  );
}

function CompanySite() {
  return (
    <Loaded from={useRead('getStorefront', {})}>
      {(storefront) => (
        <StorefrontContext value={storefront}>
          <Router base={`/p/${slug}`}>
            <Frame>
              <Switch>
                <Route path="/" component={BookingPage} />
                <Route component={ClientPages} />
              </Switch>
            </Frame>
          </Router>
        </StorefrontContext>
      )}
    </Loaded>
  );
}

function ClientPages() {
  return (
    <SignedIn>
      <Switch>
        <Route path="/jobs" component={JobsPage} />
        <Route path="/jobs/:id" component={JobPage} />
        <Route path="/invoices" component={InvoicesPage} />
        <Route path="/invoices/:id" component={InvoicePage} />
        <Redirect to="/jobs" replace />
      </Switch>
    </SignedIn>
  );
}
