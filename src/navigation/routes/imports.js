export const importRoutes = [
  {
    name: 'Import',
    path: 'import/:kind',
    title: 'Import and export',
    allow: 'sheet.import',
    load: () =>
      import('../../features/Import/ImportScreen').then(m => m.ImportScreen),
  },
];
