import { mapPage, readPage } from '../../platform/paging.js';
import {
  companyRecords,
  findRecord,
  insertRecord,
  updateRecord,
} from '../../platform/records.js';
import { BY_NAME, withFoldedName } from '../named.js';
import { vehicleView } from './views.js';

export const listVehicles = async (call, { active, ...page }) => {
  const vehicles = companyRecords(call, 'vehicles')
    .selectAll()
    .$if(active !== undefined, query => query.where('active', '=', active));
  return mapPage(await readPage(vehicles, page, BY_NAME), vehicleView);
};

export const createVehicle = (call, fields) =>
  insertRecord(call, 'vehicles', {
    plate: '',
    active: true,
    ...withFoldedName(fields),
  });

export const changeVehicle = async (call, id, { version, ...patch }) =>
  updateRecord(
    call,
    'vehicles',
    await findRecord(call, 'vehicles', id),
    withFoldedName(patch),
    { seenVersion: version, present: vehicleView },
  );
