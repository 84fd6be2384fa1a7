import { zodResolver } from '@hookform/resolvers/zod';
import { NavigationRouteContext } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { useContext, useEffect, useRef, useState } from 'react';
import { useForm as useHookForm } from 'react-hook-form';
import { pick, sameValue } from '#rules/collections.js';
import { useInterruptedWork } from './interruptedWork';

/** Typing that the end of a session cut off comes back to the same screen's form for the same values. */
const useInterruptedTyping = ({ formState, getValues, reset }) => {
  const route = useContext(NavigationRouteContext);
  const typed = useInterruptedWork({
    key: hashKey([route?.key, formState.defaultValues]),
    read: getValues,
    isUnsaved: () => formState.isDirty,
  });
  useEffect(() => {
    if (typed) reset(typed, { keepDefaultValues: true });
  }, [typed, reset]);
};

/**
 * A form checked by the same schema as its route. `onSubmit` gets the parsed
 * values and `{changed, initial}`: the edited fields alone, and the values that
 * editing began from. It returns false to say that nothing was saved.
 */
export const useForm = ({ schema, defaults, onSubmit }) => {
  const form = useHookForm({
    resolver: zodResolver(schema),
    defaultValues: defaults,
  });
  useInterruptedTyping(form);
  const [error, setError] = useState(null);
  const submitting = useRef(false);
  // Fields on screen enrol here, so that a message with nowhere to go is still shown.
  const [shownFields] = useState(() => new Set());

  const showRefusal = (fields, fallback) => {
    const messages = Object.entries(fields);
    for (const [name, message] of messages) {
      if (shownFields.has(name)) {
        form.setError(name, { message }, { shouldFocus: true });
      }
    }
    const homeless = messages.find(([name]) => !shownFields.has(name));
    setError(messages.length ? (homeless?.[1] ?? null) : fallback);
  };

  const showInvalid = errors => {
    const homeless = Object.keys(errors).find(name => !shownFields.has(name));
    setError(errors[homeless]?.message ?? null);
  };

  const save = async values => {
    const typed = form.getValues();
    const initial = form.formState.defaultValues;
    const edited = Object.keys(values).filter(
      name => !sameValue(typed[name], initial[name]),
    );
    try {
      const changed = pick(values, edited);
      const saved = await onSubmit(values, { changed, initial });
      if (saved !== false) form.reset(typed, { keepValues: true });
    } catch (refusal) {
      showRefusal(refusal.fields ?? {}, refusal.message);
    }
  };

  const submit = async () => {
    if (submitting.current) return;
    submitting.current = true;
    setError(null);
    try {
      await form.handleSubmit(save, showInvalid)();
    } finally {
      submitting.current = false;
    }
  };

  const { isDirty, isSubmitting } = form.formState;
  return {
    ...form,
    submit,
    error,
    shownFields,
    busy: isSubmitting,
    dirty: isDirty,
    wouldLoseTyping: () => isDirty && !submitting.current,
  };
};
