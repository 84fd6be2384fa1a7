import { contactRoutes } from './contacts/routes.js';
import { spreadContactChanges } from './contacts/service.js';
import { memberRoutes } from './members/routes.js';
import { locatePending, retryUnreachable } from './pins/locate.js';
import {
  LOCATE_JOB,
  locateInNewCountry,
  locateNewAddresses,
} from './pins/service.js';
import { projectRoutes } from './routes.js';
import { reindexParties, reindexProjects } from './search.js';

export const routes = [...projectRoutes, ...memberRoutes, ...contactRoutes];

export const reactions = {
  projects: async (call, changes) => {
    await reindexProjects(call, changes);
    await locateNewAddresses(call, changes);
  },
  project_contacts: reindexParties,
  contacts: spreadContactChanges,
  companies: locateInNewCountry,
};

export const jobs = { [LOCATE_JOB]: locatePending };

export const chores = { retryUnreachable };
