import { pick } from '#rules/collections.js';
import { handoverInput, handoverQuery } from '#rules/schemas/projects.js';
import { eventViews } from '../../dispatch/events/views.js';
import { handOver, openWorkOf } from './service.js';

const TASK_FIELDS = [
  'id',
  'name',
  'project_id',
  'project_name',
  'start_date',
  'end_date',
  'progress',
];

export const routes = [
  {
    route: 'GET /handover',
    summary: 'List a person’s open tasks and future bookings',
    allow: 'project.manage',
    query: handoverQuery,
    handle: async call => {
      const { tasks, events } = await openWorkOf(call, call.query);
      return {
        tasks: tasks.map(task => pick(task, TASK_FIELDS)),
        events: await eventViews(call, events),
      };
    },
  },
  {
    route: 'POST /handover',
    summary:
      'Give a person’s open tasks and future bookings to another, or to nobody',
    allow: 'project.manage',
    body: handoverInput,
    status: 200,
    handle: call => handOver(call, call.body),
  },
];
