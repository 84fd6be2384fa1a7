import { passwordChange, passwordSignIn } from '#rules/schemas/accounts.js';
import { useForm, useViewer } from '../../../data';
import { useSetPassword } from '../../../data/viewer';
import { Field, FormSheet, toast } from '../../../widgets';

const withCurrentPassword = passwordChange.extend({
  current_password: passwordSignIn.shape.password,
});

export const PasswordSheet = ({ onClose, ...sheetProps }) => {
  const { may_set_password: fresh } = useViewer();
  const setPassword = useSetPassword();
  const form = useForm({
    schema: fresh ? passwordChange : withCurrentPassword,
    defaults: { current_password: '', password: '' },
    onSubmit: async passwords => {
      await setPassword.run(passwords);
      toast.success(
        'Password saved. Any other device of yours must sign in again.',
      );
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={fresh ? 'Set a password' : 'Change password'}
      submitLabel="Save password"
      onClose={onClose}
      {...sheetProps}
    >
      {!fresh && (
        <Field
          form={form}
          secret
          name="current_password"
          label="Current password"
          icon="key-outline"
          autoComplete="current-password"
        />
      )}
      <Field
        form={form}
        secret
        name="password"
        label="New password"
        icon="lock-closed-outline"
        hint="At least 12 characters. A few words in a row work well."
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
};
