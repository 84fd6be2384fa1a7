import { useState } from 'react';
import {
  canMoveTask,
  canResizeTask,
  moveTaskTo,
  previewPatches,
} from '#rules/taskEdits.js';
import { countOf } from '#rules/text.js';
import { formatDate } from '#rules/time.js';
import { createCalendar } from '#rules/workingDays.js';
import { useMoveActions } from '../../../pickers/moves/useMoveActions';
import { Banner, Button, Row } from '../../../widgets';
import { Stepper } from '../inputs/Stepper';
import { describeNewFinish, lengthOf } from '../taskWords';

/** What a drag on the Gantt does, with buttons, and with its effect shown before it is saved. */
export const TaskNudge = ({ task, schedule, leave }) => {
  const { slip } = useMoveActions();
  const [wanted, setWanted] = useState({});
  const { start = task.start_date, days = task.duration_days } = wanted;
  const calendar = createCalendar(schedule.calendar);

  const patchFor = date => ({
    id: task.id,
    ...moveTaskTo(task, date, calendar),
    ...(days !== task.duration_days && { duration_days: days }),
  });
  const stepStart = by => {
    const date = calendar.add(start, by);
    const linksAllow =
      previewPatches(schedule, [patchFor(date)]).dates.get(task.id)
        .start_date === date;
    return linksAllow ? () => setWanted({ ...wanted, start: date }) : undefined;
  };
  const stepDays = by =>
    days + by > 0 ? () => setWanted({ ...wanted, days: days + by }) : undefined;

  const patch = patchFor(start);
  const preview = previewPatches(schedule, [patch]);
  const others = preview.moved.filter(other => other.id !== task.id).length;
  const save = () =>
    leave(() =>
      slip({
        projectId: task.project_id,
        task: { ...patch, version: task.version },
      }),
    );

  return (
    <>
      <Row>
        {canMoveTask(task) && (
          <Stepper
            label="Start"
            text={formatDate(start)}
            less={{ label: 'Start a day earlier', onPress: stepStart(-1) }}
            more={{ label: 'Start a day later', onPress: stepStart(1) }}
          />
        )}
        {canResizeTask(task) && (
          <Stepper
            label="Duration"
            text={lengthOf({ duration_days: days })}
            less={{ label: 'A day shorter', onPress: stepDays(-1) }}
            more={{ label: 'A day longer', onPress: stepDays(1) }}
          />
        )}
      </Row>
      {preview.moved.length > 0 && (
        <>
          <Banner
            tone={
              preview.finish_date > schedule.finish_date ? 'warning' : 'brand'
            }
            message={`${others ? `Moves ${countOf(others, 'other task')}. ` : ''}${describeNewFinish(schedule, preview)}`}
          />
          <Button title="Save new dates" onPress={save} />
        </>
      )}
    </>
  );
};
