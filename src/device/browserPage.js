// A phone has no address bar and no tab to close.

export const forgetAddress = () => {};

export const warnBeforeClosing = () => () => {};
