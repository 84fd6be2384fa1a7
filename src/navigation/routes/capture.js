export const captureRoutes = [
  {
    name: 'Capture',
    path: 'camera',
    title: 'Camera',
    load: () =>
      import('../../features/Capture/CaptureScreen').then(m => m.CaptureScreen),
  },
  {
    name: 'Gallery',
    path: 'projects/:projectId/photos',
    title: 'Photos',
    load: () =>
      import('../../features/Gallery/GalleryScreen').then(m => m.GalleryScreen),
  },
  {
    name: 'PhotoTrash',
    path: 'projects/:projectId/trash',
    title: 'Trash',
    load: () =>
      import('../../features/Gallery/PhotoTrashScreen').then(
        m => m.PhotoTrashScreen,
      ),
  },
];
