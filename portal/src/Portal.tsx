import { lazy, Suspense } from 'react';
import { Route, Router, Switch, type AroundNavHandler } from 'wouter';
import { Frame } from './components/Frame';
import { Loaded, Skeleton } from './components/States';
import { useRead } from './hooks/useRead';
import { StorefrontContext } from './hooks/useStorefront';
import { BookingPage } from './pages/booking/BookingPage';
import { slug } from './services/transport';

const ClientPages = lazy(() => import('./pages/ClientPages'));
const SharedGalleryPage = lazy(() => import('./pages/gallery/SharedGalleryPage'));

// Only for links, so that Back returns to the same place in a list.
const fromTheTop: AroundNavHandler = (navigate, to, options) => {
  navigate(to, options);
  window.scrollTo(0, 0);
};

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
          <Router base={`/p/${slug}`} aroundNav={fromTheTop}>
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
