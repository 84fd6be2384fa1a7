export const TakePhotoButton = () => null;
