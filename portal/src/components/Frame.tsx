import { mdiAccountCircleOutline } from '@mdi/js';
import { Suspense, type ReactNode } from 'react';
import { Link, useLocation } from 'wouter';
import { useBrand } from '../hooks/useBrand';
import { useClient } from '../hooks/useClient';
import { useStorefront } from '../hooks/useStorefront';
import { AccountSheet, useAccountLayer } from './AccountSheet';
import { BrandLink } from './BrandLink';
import { Button } from './Button';
import styles from './Frame.module.css';
import { Skeleton } from './States';

const PLACES = [
  { href: '/', label: 'Book a shoot' },
  { href: '/jobs', label: 'My jobs' },
  { href: '/invoices', label: 'Invoices' },
];

/** The company's own header and footer around every page. */
export function Frame({ children }: { children: ReactNode }) {
  const { name, logoUrl, brandColor, contactEmail, contactPhone } = useStorefront();
  const client = useClient().data;
  const account = useAccountLayer();
  const [location] = useLocation();
  useBrand(brandColor);

  return (
    <div className={styles.frame}>
      <link rel="icon" href={logoUrl ?? 'data:,'} />
      <header>
        <div className={styles.bar}>
          <BrandLink />
          <nav>
            {PLACES.map(({ href, label }) => (
              <Link
                key={href}
                href={href}
                aria-current={`/${location.split('/')[1]}` === href ? 'page' : undefined}
              >
                {label}
              </Link>
            ))}
          </nav>
          {client && (
            <Button
              kind="text"
              icon={mdiAccountCircleOutline}
              title="Your account"
              aria-label="Your account"
              onClick={() => account.open(true)}
            />
          )}
        </div>
      </header>
      <main>
        <Suspense fallback={<Skeleton />}>{children}</Suspense>
      </main>
      <footer className="inline wrap small muted">
        <span>{name}</span>
        {contactEmail && <a href={`mailto:${contactEmail}`}>{contactEmail}</a>}
        {contactPhone && <a href={`tel:${contactPhone}`}>{contactPhone}</a>}
        {client && <span>Signed in as {client.email}</span>}
      </footer>
      {client && account.value && <AccountSheet client={client} />}
    </div>
  );
}
