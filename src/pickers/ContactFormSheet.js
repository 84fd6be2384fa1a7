import { useState } from 'react';
import { pick } from '#rules/collections.js';
import { CONTACT_KIND_LABELS } from '#rules/projects.js';
import { contactInput } from '#rules/schemas/projects.js';
import { useForm } from '../data';
import { useChangeContact, useCreateContact } from '../data/contacts';
import { newId } from '../device/ids';
import {
  ChipsField,
  EMAIL_INPUT,
  Field,
  FormSheet,
  saveOverStale,
} from '../widgets';
import { optionsOf } from './options';

const LABELS = {
  name: 'Name',
  kind: 'Kind',
  organisation: 'Organisation',
  phone: 'Phone',
  email: 'Email',
  note: 'Note',
};

const BLANK = {
  name: '',
  kind: 'owner',
  organisation: '',
  phone: '',
  email: '',
  note: '',
};

/** Adds a contact to the directory, or changes `contact`. */
export const ContactFormSheet = ({ contact, onSaved, onClose }) => {
  const [seen] = useState(() => contact ?? { ...BLANK, id: newId() });
  const create = useCreateContact();
  const change = useChangeContact(seen.id);
  const form = useForm({
    schema: contactInput,
    defaults: pick(seen, Object.keys(LABELS)),
    onSubmit: async (values, { changed }) => {
      const saved = await (contact
        ? saveOverStale({
            save: (version, mine) => change.run({ ...mine, version }),
            version: seen.version,
            mine: changed,
            seen,
            labels: LABELS,
          })
        : create.run({ ...values, id: seen.id }));
      if (!saved) return false;
      await onSaved?.(saved);
      onClose();
    },
  });
  const field = name => ({ form, name, label: LABELS[name] });
  return (
    <FormSheet
      form={form}
      title={contact ? 'Edit contact' : 'New contact'}
      onClose={onClose}
    >
      <Field {...field('name')} autoCapitalize="words" />
      <Field
        {...field('kind')}
        as={ChipsField}
        options={optionsOf(CONTACT_KIND_LABELS)}
      />
      <Field {...field('organisation')} />
      <Field {...field('phone')} inputMode="tel" />
      <Field {...field('email')} {...EMAIL_INPUT} />
      <Field {...field('note')} multiline hint="Partners never see this." />
    </FormSheet>
  );
};
