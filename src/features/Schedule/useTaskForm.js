import { useState } from 'react';
import { indexById, pick } from '#rules/collections.js';
import { isInHouse } from '#rules/permissions.js';
import { taskFields } from '#rules/schemas/schedule.js';
import { describeLink } from '#rules/taskLinks.js';
import { listNames } from '#rules/text.js';
import { useFirms, useForm, usePeople } from '../../data';
import { createTask, removeTask } from '../../data/schedule';
import { newId } from '../../device/ids';
import { editTask } from '../../pickers/moves/moveActions';
import { ask, attempt, saveOverStale, Text, toast } from '../../widgets';
import { linkTo } from './inputs/LinksField';
import { TASK_LABELS } from './sections/TaskFields';

// Plans are mostly typed in order, so a new task follows the last one until told otherwise.
const blankAfter = last => ({
  name: '',
  duration_days: 1,
  phase: last?.phase ?? null,
  trade: null,
  assignee_ids: [],
  firm_id: null,
  depends_on: last ? [linkTo(last.id)] : [],
  not_before: null,
  pinned_start: null,
  note: '',
  position: (last?.position ?? 0) + 1,
});

/** Resolves to whether they should join, or to null to go on editing. */
const askToAdd = people => {
  const names = listNames(people);
  const mustJoin = !people.every(isInHouse);
  return ask({
    title: `Add ${people.length === 1 ? names : `${people.length} people`} to this project?`,
    body: (
      <Text tone="soft">
        {names} {people.length === 1 ? 'is' : 'are'} not on it yet.{' '}
        {mustJoin
          ? 'Partners can only be given work on projects that they belong to.'
          : 'Members are listed on the project and take part in its chat.'}
      </Text>
    ),
    answers: [
      {
        variant: 'outline',
        ...(mustJoin
          ? { value: null, title: 'Cancel' }
          : { value: false, title: 'Only assign' }),
      },
      { value: true, title: 'Add and assign' },
    ],
  });
};

export const useTaskForm = ({ schedule, task, memberIds, onSaved }) => {
  const people = usePeople().items;
  const firms = useFirms().items;
  const [start] = useState(() => ({ seen: task, id: newId() }));
  const { seen } = start;
  const { project_id } = schedule;

  const nameOf = id =>
    indexById([...people, ...firms, ...schedule.tasks]).get(id)?.name;
  const inWords = {
    assignee_ids: ids => ids.map(nameOf).join(', ') || null,
    firm_id: nameOf,
    depends_on: links =>
      links.map(link => describeLink(link, nameOf(link.task_id))).join(', ') ||
      null,
  };

  const update = (changed, add_to_project) =>
    saveOverStale({
      save: (version, mine) =>
        editTask({
          project_id,
          task: { ...mine, id: seen.id, version },
          add_to_project,
        }),
      version: seen.version,
      mine: changed,
      seen,
      labels: TASK_LABELS,
      format: (value, field) => inWords[field]?.(value),
    });

  const create = async (values, add_to_project) => {
    const { id } = start;
    await createTask({ ...values, id, project_id, add_to_project });
    const undo = () => attempt(() => removeTask(id), 'Undone');
    toast.success('Task added', { action: { label: 'Undo', onPress: undo } });
    return true;
  };

  const onSubmit = async (values, { changed, initial }) => {
    if (seen && Object.keys(changed).length === 0) return onSaved();
    const known = [...memberIds, ...initial.assignee_ids];
    const newcomers = people.filter(
      ({ id }) => values.assignee_ids.includes(id) && !known.includes(id),
    );
    const add_to_project = newcomers.length > 0 && (await askToAdd(newcomers));
    if (add_to_project === null) return false;

    const saved = await (seen
      ? update(changed, add_to_project)
      : create(values, add_to_project));
    return saved ? onSaved() : false;
  };

  return useForm({
    schema: taskFields,
    defaults: seen
      ? pick(seen, Object.keys(TASK_LABELS))
      : blankAfter(schedule.tasks.at(-1)),
    onSubmit,
  });
};
