import { useNavigation } from '@react-navigation/native';
import { isFinished } from '#rules/scheduling.js';
import { Button, Divider, Row } from '../../../widgets';
import { ProgressSheet } from './ProgressSheet';
import { TaskFacts } from './TaskFacts';
import { TaskNudge } from './TaskNudge';

const bookingFor = task => ({
  project_id: task.project_id,
  task_id: task.id,
  title: task.name,
  date: task.shown_start,
  days: String(Math.max(1, task.duration_days)),
});

export const TaskSheet = ({ schedule, taskId, onClose }) => {
  const navigation = useNavigation();
  const task = schedule.tasks.find(one => one.id === taskId);
  if (!task) return null;
  const canPlan = schedule.can_edit && !isFinished(task);

  const footer = leave => {
    const open = (screen, params) => () =>
      leave(() => navigation.navigate(screen, params));
    return (
      schedule.can_edit && (
        <Row>
          {canPlan && (
            <Button
              grow
              variant="outline"
              icon="calendar-outline"
              title="Book people"
              onPress={open('EventEdit', bookingFor(task))}
            />
          )}
          <Button
            grow
            variant="outline"
            icon="create-outline"
            title="Edit task"
            onPress={open('TaskEdit', { projectId: task.project_id, taskId })}
          />
        </Row>
      )
    );
  };

  return (
    <ProgressSheet key={taskId} task={task} onClose={onClose} footer={footer}>
      {leave => (
        <>
          <Divider />
          {canPlan && (
            <TaskNudge task={task} schedule={schedule} leave={leave} />
          )}
          <TaskFacts task={task} schedule={schedule} />
        </>
      )}
    </ProgressSheet>
  );
};
