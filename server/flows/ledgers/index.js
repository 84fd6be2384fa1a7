import { ledgerCreate } from '#rules/schemas/documents.js';
import { presentDocument } from '../../documents/views.js';
import { buildLedger, fileLedger } from './service.js';

export const routes = [
  {
    route: 'POST /ledgers',
    summary:
      'Lay photos out as an A4 PDF and file it as a document. Given an id, it reports `ledger.progress` on the socket',
    allow: 'ledger.create',
    body: ledgerCreate,
    prepare: call => buildLedger(call, call.body),
    handle: async call =>
      presentDocument(call, await fileLedger(call, call.body, call.prepared)),
  },
];
