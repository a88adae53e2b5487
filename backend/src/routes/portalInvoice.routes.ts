import * as invoice from '../controllers/portalInvoice.controller';
import { route } from './route';

export const portalInvoiceRoutes = [
  route('listOwnInvoices', invoice.list),
  route('getOwnInvoice', invoice.get),
  route('reportPayment', invoice.report),
];
