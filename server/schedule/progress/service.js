import { authorise } from '../../platform/authorise.js';
import { readPage } from '../../platform/paging.js';
import { announce } from '../../platform/records.js';
import { isAssigned } from '../assignments.js';
import { loadPlan } from '../plans.js';
import { saveTasks } from '../taskService.js';
import { insertReports, NEWEST_FIRST, reportsOfTask } from './history.js';

export const authoriseProgress = (call, task) =>
  authorise(
    call,
    'task.progress',
    { assigned: isAssigned(call.viewer, task) },
    'Only those assigned to this task can report its progress.',
  );

/** Answers the plan. A report that waited for signal is kept, but overrules no newer figure that its author had not seen. */
export const reportProgress = async (
  call,
  { task, project },
  { progress = task.progress, note = '', reported_at, seen_progress },
) => {
  const tappedAt = reported_at < call.now ? reported_at : call.now;
  const [latest] = (
    await readPage(reportsOfTask(call, task.id), { limit: 1 }, NEWEST_FIRST)
  ).items;
  const isOutOfOrder = latest?.reported_at > tappedAt;
  const isOverruled =
    isOutOfOrder &&
    latest.author_id !== call.viewer.id &&
    seen_progress !== task.progress;

  if (isOverruled) {
    await insertReports(call, [
      { task_id: task.id, progress, note, reported_at: tappedAt },
    ]);
    announce(call, { kind: 'tasks', project_id: project.id, ids: [task.id] });
    return loadPlan(call, project);
  }
  const report = {
    note,
    reported_at: isOutOfOrder ? latest.reported_at : tappedAt,
  };
  // A note beside an unchanged figure changes no record, yet open screens list it.
  if (progress === task.progress)
    announce(call, { kind: 'tasks', project_id: project.id, ids: [task.id] });
  return saveTasks(
    call,
    project,
    { update: [{ id: task.id, progress }] },
    { report, notify: false },
  );
};
