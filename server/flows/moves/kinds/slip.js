import { replanFromToday } from '#rules/assessment.js';
import { notFound } from '#rules/errors.js';
import { planSlip } from '#rules/moves/slip.js';
import { loadEvents } from '../../../dispatch/events/queries.js';
import { refuseStale } from '../../../platform/records.js';
import { loadProject } from '../../../projects/access.js';
import { loadPlan } from '../../../schedule/plans.js';
import { plannedTaskView } from '../../../schedule/views.js';

const checkTask = async (call, plan, { id, version, ...patch }) => {
  const task = plan.tasks.find(each => each.id === id);
  if (!task) throw notFound();
  await refuseStale(call, 'tasks', task, patch, {
    seenVersion: version,
    present: () => plannedTaskView(call, plan, id),
  });
  return task;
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

export const slip = async (call, request) => {
  const plan = await loadOwnPlan(call, request);
  const task = request.task && (await checkTask(call, plan, request.task));
  const patches = task ? [request.task] : [];
  return {
    title: task
      ? `${task.name} rescheduled at ${plan.project.name}`
      : `Bookings moved with the schedule of ${plan.project.name}`,
    changes: await withBookings(call, plan, patches, request),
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
