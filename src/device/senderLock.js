// A phone runs one copy of the app, so there is nobody to wait for or to tell.
export const withSenderLock = (_name, work) => work();

export const tellOtherTabs = () => {};

export const watchOtherTabs = () => () => {};
