import { draftInvoice, paidInvoice, sentInvoice } from '../../../../test/support/invoices';
import type { Studio } from '../../../../test/support/studio';
import { none, type Samples } from './samples';

const aDraft = async (studio: Studio) => ({ id: (await draftInvoice(studio)).id });
const aSentOne = async (studio: Studio) => ({ id: (await sentInvoice(studio)).id });
const afterAPayment = (studio: Studio) => paidInvoice(studio).then(none);

export const invoiceSamples: Samples = {
  listInvoices: afterAPayment,
  getInvoice: aDraft,
  getInvoicePdf: async (studio) =>
    (await studio.owner.call('getInvoice', await aSentOne(studio))).pdfUrl,
  createInvoice: async ({ book }) => ({ id: (await book()).id }),
  updateInvoice: aDraft,
  sendInvoice: aDraft,
  resendInvoice: aSentOne,
  markInvoicePaid: aSentOne,
  markInvoiceUnpaid: async (studio) => ({ id: (await paidInvoice(studio)).id }),
  voidInvoice: aSentOne,

  listOwnInvoices: afterAPayment,
  getOwnInvoice: aSentOne,
  reportPayment: aSentOne,

  getGoal: afterAPayment,
  getUnpaid: afterAPayment,
  getYearNumbers: afterAPayment,
  getOperator: none,
};
