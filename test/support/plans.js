/** A Monday, on which the schedule tests' clock stands and their projects start. */
export const MONDAY_MORNING = '2027-03-01T08:00:00Z';

export const march = day => `2027-03-${String(day).padStart(2, '0')}`;

/** A new project of the firm's admin, with short ways to plan it and read it back. */
export const newPlan = async ({ admin }, fields) => {
  const project = await admin.post('/projects', {
    name: 'Job',
    start_date: march(1),
    ...fields,
  });
  const path = `/projects/${project.id}`;
  return {
    id: project.id,
    path,
    project: () => admin.get(path),
    schedule: (client = admin) => client.get(`${path}/schedule`),
    add: (name, duration_days, { after = [], ...rest } = {}) =>
      admin.post('/tasks', {
        project_id: project.id,
        name,
        duration_days,
        depends_on: after.map(task => ({ task_id: task.id })),
        ...rest,
      }),
  };
};

export const spansOf = ({ tasks }) =>
  tasks.map(task => [task.start_date, task.end_date]);
