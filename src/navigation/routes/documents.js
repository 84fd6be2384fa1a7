export const documentRoutes = [
  {
    name: 'Document',
    path: 'documents/:documentId',
    title: 'Document',
    // Swiping back would take the drags meant for the page.
    options: { gestureEnabled: false },
    load: () =>
      import('../../features/Documents/DocumentScreen').then(
        m => m.DocumentScreen,
      ),
  },
  {
    name: 'Ledger',
    path: 'projects/:projectId/ledger',
    title: 'Photo ledger',
    load: () =>
      import('../../features/Ledger/LedgerScreen').then(m => m.LedgerScreen),
  },
];
