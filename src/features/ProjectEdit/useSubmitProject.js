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
    if (member_ids || firm_ids) {
      await firms.add(...added('firm_ids').map(firm_id => ({ firm_id })));
      await members.add(...added('member_ids').map(user_id => ({ user_id })));
      await members.remove(...removed('member_ids'));
      await firms.remove(...removed('firm_ids'));
      await handover.offer(
        seen.members.filter(({ id }) => removed('member_ids').includes(id)),
      );
    }
    goBack();
  };
  return { submit, sheet: handover.sheet };
};
