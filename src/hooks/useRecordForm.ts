import { useNavigation, usePreventRemove } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';

import type { FormErrors, FormResult } from '@/src/domain/forms/formResult';

import { useConfirmation } from './useConfirmation';
import { useExclusiveAction } from './useExclusiveAction';
import { useToast } from './useToast';

export interface RecordForm<Values> {
  initialValues: Values;
  values: Values;
  /** Empty until the first attempt to save. */
  errors: FormErrors<Values>;
  updateValues(changes: Partial<Values>): void;
  submitForm(): void;
}

interface RecordFormOptions<Values, Fields> {
  initialValues: Values;
  parseValues(values: Values): FormResult<Values, Fields>;
  saveFields(fields: Fields): Promise<void>;
  /** True when the screen has unsaved changes outside of `values`. */
  hasOtherChanges?: boolean;
}

export function useRecordForm<Values, Fields>(
  options: RecordFormOptions<Values, Fields>,
): RecordForm<Values> {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { runWithErrorToast } = useToast();
  const [initialValues] = useState(options.initialValues);
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isClosing, setIsClosing] = useState(false);
  const { fields, errors } = options.parseValues(values);
  const hasChanges = options.hasOtherChanges || !isEqual(values, initialValues);

  usePreventRemove(hasChanges && !isClosing, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // An effect, because usePreventRemove must see isClosing first.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  const [submitForm] = useExclusiveAction(async () => {
    setHasSubmitted(true);
    if (!fields || isClosing) return;
    setIsClosing(
      await runWithErrorToast('Couldn’t save. Check your free storage and try again.', () =>
        options.saveFields(fields),
      ),
    );
  });

  return {
    initialValues,
    values,
    errors: hasSubmitted ? errors : {},
    updateValues: (changes) => setValues((currentValues) => ({ ...currentValues, ...changes })),
    submitForm,
  };
}

/** Returns the props that connect a text or angle field to the form value `name`. */
export function getFieldProps<Name extends string>(
  form: RecordForm<Record<NoInfer<Name>, string>>,
  name: Name,
) {
  return {
    value: form.values[name],
    error: form.errors[name],
    onChangeText: (text: string) => form.updateValues({ [name]: text } as Record<Name, string>),
  };
}
