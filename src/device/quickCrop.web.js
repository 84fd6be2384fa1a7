// The browser goes straight to the Crop screen.
export const CAN_QUICK_CROP = false;

export const quickCrop = async () => null;
