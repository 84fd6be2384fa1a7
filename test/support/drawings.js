import { addDocument } from './documents.js';

/** The drawing of a new document's page. */
export const addDrawing = async (
  client,
  project_id,
  { bytes, page = 1, ...fields } = {},
) => {
  const document = await addDocument(client, project_id, { bytes });
  return client.post('/drawings', {
    document_id: document.id,
    page,
    ...fields,
  });
};

export const markupOn = (drawing, fields) => ({
  drawing_id: drawing.id,
  layer: 'wall',
  kind: 'line',
  points: [
    [10, 10],
    [110, 10],
  ],
  ...fields,
});

export const viewerOf = drawing =>
  `/projects/${drawing.project_id}/drawings/${drawing.id}`;
