// A kind says how one sort of item is sent and described: see docs/offline.md.
import { photoAdd } from './photoAdd';
import { photoEdit } from './photoEdit';
import { reportDraft, reportSubmit } from './reportSave';
import { taskProgress } from './taskProgress';

export const KINDS = Object.fromEntries(
  [photoAdd, photoEdit, reportDraft, reportSubmit, taskProgress].map(kind => [
    kind.name,
    kind,
  ]),
);
