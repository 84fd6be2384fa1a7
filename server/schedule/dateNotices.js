import { groupBy, indexById, sameValue, unique } from '#rules/collections.js';
import {
  describeDates,
  isFinished,
  planTasks,
  projectCalendar,
} from '#rules/scheduling.js';
import { notify } from '../notices/notify.js';
import { activeMembersOfFirms } from './queries.js';

const hasPeople = task => task.assignee_ids.length > 0 || task.firm_id !== null;

const peopleFinder = async (call, project, tasks) => {
  const firmIds = unique(tasks.map(task => task.firm_id).filter(Boolean));
  const members = firmIds.length
    ? await activeMembersOfFirms(call, project.id, firmIds)
    : [];
  const byFirm = groupBy(members, member => member.firm_id);
  return task =>
    task
      ? unique([
          ...task.assignee_ids,
          ...(byFirm.get(task.firm_id) ?? []).map(user => user.id),
        ])
      : [];
};

const linesFor = (before, after, oldDates, peopleOf) => {
  const task = after ?? before;
  if (isFinished(task)) return [];
  const [had, has] = [peopleOf(before), peopleOf(after)];
  const old = oldDates.get(task.id);
  const stays =
    old?.start_date === after?.start_date && old?.end_date === after?.end_date;
  if (stays && sameValue(had, has)) return [];

  const from = before && describeDates(old);
  const to = after && describeDates(after);
  return unique([...had, ...has])
    .map(user_id => ({
      user_id,
      key: task.id,
      label: task.name,
      before: had.includes(user_id) ? from : null,
      after: has.includes(user_id) ? to : null,
    }))
    .filter(line => line.before !== line.after);
};

/** One notice per person, with the old and new dates of each task that moved, came or went. */
export const tellAssignees = async (call, old, { project, tasks }) => {
  const staffed = [...tasks, ...old.tasks].filter(hasPeople);
  if (staffed.length === 0 || project.status === 'completed') return;

  const { dates } = planTasks(old.tasks, {
    start_date: old.project.start_date,
    calendar: projectCalendar(old.project, old.company),
  });
  const peopleOf = await peopleFinder(call, project, staffed);
  const [before, after] = [indexById(old.tasks), indexById(tasks)];
  const lines = unique(staffed.map(task => task.id)).flatMap(id =>
    linesFor(before.get(id), after.get(id), dates, peopleOf),
  );
  await notify(
    call,
    [...groupBy(lines, line => line.user_id)].map(([user_id, own]) => ({
      user_id,
      topic: 'dispatch',
      group: `schedule:${project.id}`,
      title: `Schedule changed: ${project.name}`,
      project_id: project.id,
      link: { screen: 'ProjectDetail', params: { projectId: project.id } },
      lines: own.map(({ user_id: _userId, ...line }) => line),
    })),
  );
};
