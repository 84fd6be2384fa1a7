export const timelineRoutes = [
  {
    name: 'Board',
    path: 'board',
    title: 'Board',
    allow: 'dispatch.read',
    load: () =>
      import('../../features/Board/BoardScreen').then(m => m.BoardScreen),
    menu: { icon: 'grid-outline', order: 30 },
  },
  {
    name: 'Portfolio',
    path: 'timeline',
    title: 'Timeline',
    load: () =>
      import('../../features/Portfolio/PortfolioScreen').then(
        m => m.PortfolioScreen,
      ),
    menu: { icon: 'reorder-three-outline', order: 40 },
  },
  {
    name: 'Gantt',
    path: 'projects/:projectId/gantt',
    title: 'Gantt chart',
    load: () =>
      import('../../features/Schedule/GanttScreen').then(m => m.GanttScreen),
  },
];
