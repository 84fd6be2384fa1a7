import { pick } from '#rules/collections.js';

const COMPANY_FIELDS = [
  'id',
  'name',
  'time_zone',
  'country',
  'working_days',
  'holidays',
  'day_start',
  'day_end',
  'needs_setup',
  'version',
];

export const companyView = (call, company) => ({
  ...pick(company, COMPANY_FIELDS),
  mail_enabled: call.platform.mailer.enabled,
});
