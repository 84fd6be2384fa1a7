export const reportRoutes = [
  {
    name: 'Reports',
    path: 'reports',
    title: 'Reports',
    menu: { icon: 'clipboard-outline', order: 50 },
    load: () =>
      import('../../features/Reports/ReportsScreen').then(m => m.ReportsScreen),
  },
  {
    name: 'ReportEdit',
    path: 'reports/mine',
    title: 'Daily report',
    load: () =>
      import('../../features/Reports/ReportEditScreen').then(
        m => m.ReportEditScreen,
      ),
  },
  {
    name: 'Report',
    path: 'reports/:reportId',
    title: 'Daily report',
    load: () =>
      import('../../features/Reports/ReportScreen').then(m => m.ReportScreen),
  },
];
