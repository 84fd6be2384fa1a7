// The browser reads page pictures from the server, and keeps no PDFs.
export const keepPdf = async () => null;

export const dropKeptPdfs = async () => {};

export const clearKeptPdfs = async () => {};
