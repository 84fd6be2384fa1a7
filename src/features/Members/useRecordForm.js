import { useState } from 'react';
import { useForm } from '../../data';
import { newId } from '../../device/ids';
import { saveChanges, toast } from '../../widgets';

/** The form behind adding or editing a person, firm or vehicle. `offerAfterAdding` may give the toast an action. */
export const useRecordForm = ({
  record,
  blank,
  schema,
  save,
  labels,
  format,
  onClose,
  onAdded,
  offerAfterAdding,
}) => {
  // Made once, so that sending again after a lost answer adds nothing twice.
  const [id] = useState(() => record?.id ?? newId());
  return useForm({
    schema,
    defaults: { ...blank, ...record },
    onSubmit: async (values, edit) => {
      const saved = record
        ? await saveChanges(patch => save.run({ ...patch, id }), edit, {
            labels,
            format,
          })
        : await save.run({ ...values, id });
      if (!saved) return false;
      toast.success(`${saved.name} ${record ? 'saved' : 'added'}`, {
        action: record ? undefined : offerAfterAdding?.(saved, values),
      });
      onClose();
      if (!record) onAdded?.(saved);
    },
  });
};
