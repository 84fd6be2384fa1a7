export const scheduleRoutes = [
  {
    name: 'TaskEdit',
    path: 'projects/:projectId/task',
    title: 'Task',
    allow: 'schedule.manage',
    load: () =>
      import('../../features/Schedule/TaskEditScreen').then(
        m => m.TaskEditScreen,
      ),
  },
  {
    name: 'Templates',
    path: 'projects/:projectId/templates',
    title: 'Templates',
    allow: 'schedule.manage',
    load: () =>
      import('../../features/Schedule/TemplatesScreen').then(
        m => m.TemplatesScreen,
      ),
  },
  {
    name: 'WorkingDays',
    path: 'projects/:projectId/working-days',
    title: 'Working days',
    allow: 'schedule.manage',
    load: () =>
      import('../../features/Schedule/WorkingDaysScreen').then(
        m => m.WorkingDaysScreen,
      ),
  },
  {
    name: 'Progress',
    path: 'projects/:projectId/progress',
    title: 'Progress',
    load: () =>
      import('../../features/Schedule/ProgressScreen').then(
        m => m.ProgressScreen,
      ),
  },
  {
    name: 'MyTasks',
    path: 'my-tasks',
    title: 'My tasks',
    load: () =>
      import('../../features/Schedule/MyTasksScreen').then(
        m => m.MyTasksScreen,
      ),
  },
];
