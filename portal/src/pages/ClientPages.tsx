import { Redirect, Route, Switch } from 'wouter';
import { SignedIn } from '../components/SignedIn';
import { InvoicePage } from './invoices/InvoicePage';
import { InvoicesPage } from './invoices/InvoicesPage';
import { JobPage } from './jobs/JobPage';
import { JobsPage } from './jobs/JobsPage';

export default function ClientPages() {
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
