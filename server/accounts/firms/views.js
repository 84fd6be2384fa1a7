import { pick } from '#rules/collections.js';

export const firmRecordView = firm =>
  pick(firm, ['id', 'company_id', 'name', 'trade', 'version']);
