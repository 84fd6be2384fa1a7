import { DocumentsPane } from '../Documents/sections/DocumentsPane';
import { DrawingsPane } from '../Drawings/sections/DrawingsPane';
import { PhotosPane } from '../Gallery/sections/PhotosPane';

/** The pages of the swipe area. Each `Body` is handed `{projectId}` and scrolls itself. */
export const PANES = [
  { key: 'photos', title: 'Photos', Body: PhotosPane },
  { key: 'documents', title: 'Documents', Body: DocumentsPane },
  { key: 'drawings', title: 'Drawings', Body: DrawingsPane },
];
