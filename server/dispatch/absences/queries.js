import { companyRecords } from '../../platform/records.js';
import { instantsOf } from '../events/queries.js';

export const absencesMatching = (call, filter) => {
  const { from, to } = instantsOf(call, filter);
  const { user_id, vehicle_id } = filter;
  return companyRecords(call, 'absences')
    .selectAll()
    .$if(Boolean(from), query => query.where('ends_at', '>', from))
    .$if(Boolean(to), query => query.where('starts_at', '<', to))
    .$if(Boolean(user_id), query => query.where('user_id', '=', user_id))
    .$if(Boolean(vehicle_id), query =>
      query.where('vehicle_id', '=', vehicle_id),
    );
};
