import { useMemo } from 'react';
import { replanFromToday } from '#rules/assessment.js';
import { previewPatches } from '#rules/taskEdits.js';
import { countOf } from '#rules/text.js';
import { createCalendar } from '#rules/workingDays.js';
import { replanProject } from '../../pickers/moves/moveActions';
import { confirm } from '../../widgets';
import { describeNewFinish } from './taskWords';

/** Replans from today, after saying what that will do. Null when the plan is up to date or not the viewer's to change. */
export const useReplanAction = schedule => {
  const patches = useMemo(() => {
    const { can_edit, standing, tasks, calendar, today } = schedule;
    if (!can_edit || standing === 'finished') return [];
    return replanFromToday(schedule, tasks, {
      calendar: createCalendar(calendar),
      today,
    });
  }, [schedule]);
  if (patches.length === 0) return null;

  return async () => {
    const preview = previewPatches(schedule, patches);
    const agreed = await confirm({
      title: 'Replan from today?',
      message: `This gives ${countOf(preview.moved.length, 'task')} new dates and tells their assignees. ${describeNewFinish(schedule, preview)} Pinned tasks stay.`,
      confirmLabel: 'Replan',
    });
    if (agreed) await replanProject(schedule.project_id);
  };
};
