// Swiping back would take the drags meant for the picture and its left handles.
const KEEPS_ITS_DRAGS = { gestureEnabled: false };

export const photoRoutes = [
  {
    name: 'PhotoPreview',
    path: 'projects/:projectId/photos/:photoId',
    title: 'Photo',
    options: KEEPS_ITS_DRAGS,
    load: () =>
      import('../../features/PhotoPreview/PhotoPreviewScreen').then(
        m => m.PhotoPreviewScreen,
      ),
  },
  {
    name: 'Crop',
    path: 'photos/:photoId/crop',
    title: 'Crop',
    options: KEEPS_ITS_DRAGS,
    load: () =>
      import('../../features/Crop/CropScreen').then(m => m.CropScreen),
  },
  {
    name: 'BatchCrop',
    path: 'photos/crop',
    title: 'Crop photos',
    options: KEEPS_ITS_DRAGS,
    load: () =>
      import('../../features/Crop/BatchCropScreen').then(
        m => m.BatchCropScreen,
      ),
  },
  {
    name: 'ComparePhotos',
    path: 'photos/:photoId/compare',
    title: 'Before and after',
    options: KEEPS_ITS_DRAGS,
    load: () =>
      import('../../features/ComparePhotos/ComparePhotosScreen').then(
        m => m.ComparePhotosScreen,
      ),
  },
  {
    name: 'Uploads',
    path: 'uploads',
    title: 'Uploads',
    load: () =>
      import('../../features/Uploads/UploadsScreen').then(m => m.UploadsScreen),
  },
];
