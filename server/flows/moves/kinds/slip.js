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

export const slip = async (call, request) => {
  const plan = await loadPlan(
    call,
    await loadProject(call, request.project_id),
  );
  const task = request.task && (await checkTask(call, plan, request.task));
  const events = await loadEvents(call, {
    project_id: plan.project.id,
    from: call.now,
  });
  return {
    title: task
      ? `${task.name} rescheduled at ${plan.project.name}`
      : `Bookings moved with the schedule of ${plan.project.name}`,
    changes: planSlip(plan, events, request, call.company.time_zone),
  };
};
