import { replanFromToday } from '#rules/assessment.js';
import { notFound } from '#rules/errors.js';
import { changesOfKind, differIn } from '#rules/moves/changes.js';
import { planSlip } from '#rules/moves/slip.js';
import { loadEvents } from '../../../dispatch/events/queries.js';
import { refuseStale } from '../../../platform/records.js';
import { loadProject } from '../../../projects/access.js';
import { loadPlan } from '../../../schedule/plans.js';
import { draftPlan } from '../../../schedule/taskService.js';
import { plannedTaskView } from '../../../schedule/views.js';

const editedTask = async (call, plan, { id, version, ...patch }) => {
  const task = plan.tasks.find(each => each.id === id);
  if (!task) throw notFound();
  await refuseStale(call, 'tasks', task, patch, {
    seenVersion: version,
    present: () => plannedTaskView(call, plan, id),
  });
  const { edits } = draftPlan(call, plan, { update: [{ id, ...patch }] });
  return edits[0].after;
};

const loadOwnPlan = async (call, { project_id }) =>
  loadPlan(call, await loadProject(call, project_id));

const withBookings = async (call, plan, patches, request) =>
  planSlip(
    plan,
    await loadEvents(call, { project_id: plan.project.id, from: call.now }),
    { ...request, patches },
    call.company.time_zone,
  );

const givesNewDates = changes =>
  changesOfKind(changes, 'task').some(({ before, after }) =>
    differIn(['start_date', 'end_date'], before, after),
  );

export const slip = async (call, request) => {
  const plan = await loadOwnPlan(call, request);
  const task = request.task && (await editedTask(call, plan, request.task));
  const changes = await withBookings(call, plan, task ? [task] : [], request);
  const verb = givesNewDates(changes) ? 'rescheduled' : 'edited';
  return {
    title: task
      ? `${task.name} ${verb} at ${plan.project.name}`
      : `Bookings moved with the schedule of ${plan.project.name}`,
    changes,
  };
};

export const replan = async (call, request) => {
  const plan = await loadOwnPlan(call, request);
  const { project, tasks, calendar } = plan;
  const patches = replanFromToday(project, tasks, {
    calendar,
    today: call.today,
  });
  return {
    title: `${project.name} replanned from today`,
    changes: await withBookings(call, plan, patches, request),
  };
};
