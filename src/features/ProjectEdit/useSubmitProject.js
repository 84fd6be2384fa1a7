import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useCreateProject, useProjectLinks } from '../../data/projects';
import { useApplyTemplate } from '../../data/schedule';
import { newId } from '../../device/ids';
import { useHandoverOffer } from '../../pickers/HandoverSheet';
import { useProjectSave } from '../../pickers/useProjectSave';
import { attempt, useGoBack } from '../../widgets';

export const useSubmitNew = () => {
  const navigation = useNavigation();
  const [id] = useState(newId);
  const create = useCreateProject();
  const applyTemplate = useApplyTemplate();
  return async ({ template_id, ...fields }) => {
    await create.run({ ...fields, id });
    if (template_id) {
      await attempt(() => applyTemplate.run({ projectId: id, template_id }));
    }
    navigation.replace('ProjectDetail', {
      projectId: id,
      ...(template_id && { tab: 'schedule' }),
    });
  };
};

const missingFrom = (ids, others) => ids.filter(id => !others.includes(id));

// Each step can be sent twice, so saving again finishes the job.
const halfSaved = ({ fields = {}, message }) =>
  new Error(
    `The project’s details are saved, but not all of its team. ${Object.values(fields)[0] ?? message} Your choices are still here: save again to finish.`,
  );

/** Only who was added or removed here is sent, so another admin's changes to the team stay. */
export const useSubmitChanges = seen => {
  const goBack = useGoBack();
  const projectId = seen?.project.id;
  const save = useProjectSave(seen?.project);
  const members = useProjectLinks(projectId, 'members');
  const firms = useProjectLinks(projectId, 'firms');
  const handover = useHandoverOffer(projectId);

  const submit = async (values, { changed, initial }) => {
    const { member_ids, firm_ids, ...edits } = changed;
    if (!(await save(edits))) return false;

    const added = name => missingFrom(values[name], initial[name]);
    const removed = name => missingFrom(initial[name], values[name]);
    const gone = (records, name) =>
      records.filter(({ id }) => removed(name).includes(id));
    if (member_ids || firm_ids) {
      try {
        await firms.add(...added('firm_ids').map(firm_id => ({ firm_id })));
        await members.add(...added('member_ids').map(user_id => ({ user_id })));
        await members.remove(...removed('member_ids'));
        await firms.remove(...removed('firm_ids'));
      } catch (error) {
        throw halfSaved(error);
      }
      await attempt(() =>
        handover.offer(
          gone(seen.members, 'member_ids'),
          gone(seen.firms, 'firm_ids'),
        ),
      );
    }
    goBack();
  };
  return { submit, sheet: handover.sheet };
};
