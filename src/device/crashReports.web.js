// Crashlytics has no browser client; React has already written the error to the console.
export const reportError = () => {};
