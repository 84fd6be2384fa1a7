import { companyPatch, publicHolidayQuery } from '#rules/schemas/accounts.js';
import { changeCompany } from './service.js';
import { companyView } from './views.js';

const HOLIDAYS_WORKER = new URL('./holidaysWorker.js', import.meta.url);

export const companyRoutes = [
  {
    route: 'GET /company',
    summary: 'Read the company’s settings',
    allow: 'company.read',
    handle: call => companyView(call, call.company),
  },
  {
    route: 'PATCH /company',
    summary: 'Change the company’s settings',
    allow: 'company.manage',
    body: companyPatch,
    handle: async call => {
      call.company = await changeCompany(call, call.body);
      return companyView(call, call.company);
    },
  },
  {
    route: 'GET /company/public-holidays',
    summary: 'List a country’s public holidays in a year',
    allow: 'company.manage',
    query: publicHolidayQuery,
    handle: async call => ({
      items: await call.platform.workers.run(HOLIDAYS_WORKER, call.query),
      next_cursor: null,
    }),
  },
];
