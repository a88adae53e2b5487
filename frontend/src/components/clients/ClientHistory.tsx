import { useState, type ReactElement } from 'react';
import { usePages, type PagedReading } from '../../hooks/useRead';
import { useGo } from '../../navigation/screen';
import { Button } from '../common/Button';
import { Chip } from '../common/Chips';
import { Inline } from '../common/Stack';
import { Loaded } from '../common/States';
import { Txt } from '../common/Txt';
import { InvoiceListCard } from '../invoices/InvoiceListCard';
import { JobCard } from '../jobs/JobCard';

const LISTS = ['Jobs', 'Invoices'] as const;
const PAGE_SIZE = 20;

/** A client's jobs, imported ones included, or their invoices. The latest come first. */
export function ClientHistory({ clientId }: { clientId: string }) {
  const go = useGo();
  const [shown, show] = useState<(typeof LISTS)[number]>('Jobs');
  const filter = { clientId, limit: PAGE_SIZE };
  const jobs = usePages('listJobs', filter);
  const invoices = usePages('listInvoices', filter);
  return (
    <>
      <Inline>
        {LISTS.map((list) => (
          <Chip key={list} label={list} selected={list === shown} onPress={() => show(list)} />
        ))}
      </Inline>
      {shown === 'Jobs' ? (
        <Cards from={jobs} none="No jobs yet. Press New job to book their first shoot.">
          {(job) => <JobCard key={job.id} job={job} />}
        </Cards>
      ) : (
        <Cards from={invoices} none="No invoices yet. An invoice is created on its job.">
          {(invoice) => (
            <InvoiceListCard
              key={invoice.id}
              invoice={invoice}
              onPress={() => go.navigate('Invoice', { id: invoice.id })}
            />
          )}
        </Cards>
      )}
    </>
  );
}

interface CardsProps<T> {
  from: PagedReading<T>;
  none: string;
  children(item: T): ReactElement;
}

function Cards<T>({ from, none, children }: CardsProps<T>) {
  return (
    <>
      <Loaded from={from}>
        {(items) => (items.length > 0 ? items.map(children) : <Txt muted>{none}</Txt>)}
      </Loaded>
      {from.hasMore && (
        <Button kind="text" label="Show more" busy={from.isFetching} onPress={from.loadMore} />
      )}
    </>
  );
}
