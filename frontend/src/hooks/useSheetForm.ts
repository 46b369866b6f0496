import { useRef, useState } from 'react';

import { getChangedFields } from '../domain/changedFields';
import { useServices } from './useRuntime';
import { SAVE_FAILURE_MESSAGE } from './useSaveChange';

interface SheetFormOptions<Values, Errors> {
  /** Read once, on mount. */
  initialValues: Values;
  /** Returns a message or null for each field. */
  validateValues: (values: Values) => Errors;
  /** Resolves to false when the write failed. */
  saveValues: (submission: Submission<Values>) => Promise<boolean>;
}

interface Submission<Values> {
  values: Values;
  /** Writing only these keeps another device's edits to the other fields. */
  changedValues: Partial<Values>;
  /** The id for a new row. It is the same on each submission, so a retry creates no second row. */
  newId: string;
}

function trimStrings<Values extends object>(values: Values): Values {
  const entries = Object.entries(values).map(([name, value]: [string, unknown]) => [
    name,
    typeof value === 'string' ? value.trim() : value,
  ]);
  return Object.fromEntries(entries) as Values;
}

/** The state of a form in a FormSheet. Errors show from the first submission on. */
export function useSheetForm<Values extends object, Errors extends Record<string, string | null>>(
  options: SheetFormOptions<Values, Errors>,
) {
  const [newId] = useState(useServices().createId);
  const [initialValues] = useState(options.initialValues);
  const [values, setValues] = useState(initialValues);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  const isSaving = useRef(false);
  const errors = options.validateValues(values);
  const changedValues = getChangedFields(initialValues, trimStrings(values));

  async function submitValues(): Promise<void> {
    setWasSubmitted(true);
    if (isSaving.current || Object.values(errors).some(Boolean)) return;
    isSaving.current = true;
    const isSaved = await options.saveValues({ values: trimStrings(values), changedValues, newId });
    isSaving.current = false;
    setSaveError(isSaved ? null : SAVE_FAILURE_MESSAGE);
  }

  return {
    values,
    errors: wasSubmitted ? errors : null,
    hasChanges: Object.keys(changedValues).length > 0,
    saveError,
    updateValues: (changes: Partial<Values>) => {
      setValues((previousValues) => ({ ...previousValues, ...changes }));
    },
    submitForm: () => void submitValues(),
  };
}
