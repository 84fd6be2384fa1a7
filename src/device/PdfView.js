import Pdf from 'react-native-pdf';

export const HAS_PDF_VIEW = true;

const MOST_ZOOM = 16;

/** Reads a PDF that is on the phone. */
export const PdfView = ({ uri, firstPage, onPage, onError, style }) => (
  <Pdf
    source={{ uri }}
    page={firstPage}
    maxScale={MOST_ZOOM}
    trustAllCerts={false}
    onPageChanged={onPage}
    onError={onError}
    style={style}
  />
);
