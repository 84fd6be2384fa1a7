// An uploaded file is never shown as a page in the browser, where it could run scripts.
export const HAS_PDF_VIEW = false;

export const PdfView = () => null;
