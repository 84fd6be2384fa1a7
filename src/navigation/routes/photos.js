export const photoRoutes = [
  {
    name: 'PhotoPreview',
    path: 'projects/:projectId/photos/:photoId',
    title: 'Photo',
    load: () =>
      import('../../features/PhotoPreview/PhotoPreviewScreen').then(
        m => m.PhotoPreviewScreen,
      ),
  },
  {
    name: 'Crop',
    path: 'photos/:photoId/crop',
    title: 'Crop',
    load: () =>
      import('../../features/Crop/CropScreen').then(m => m.CropScreen),
  },
  {
    name: 'BatchCrop',
    path: 'photos/crop',
    title: 'Crop photos',
    load: () =>
      import('../../features/Crop/BatchCropScreen').then(
        m => m.BatchCropScreen,
      ),
  },
  {
    name: 'ComparePhotos',
    path: 'photos/:photoId/compare',
    title: 'Before and after',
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
