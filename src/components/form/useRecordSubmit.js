import { useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { pickChangedValues } from '../../utils/formChanges';
import useFormSubmit from './useFormSubmit';
import useUnresolvedEdits from './useUnresolvedEdits';

/**
 * Converts between one kind of record and its form.
 *
 * @typedef {object} RecordAdapter
 * @property {(record?: object) => object} buildFormValues
 * @property {(values: object) => object} [flattenValues]
 *   Splits a form value whose parts merge separately. The functions below get its result.
 * @property {(savedValues: object, edits: object) => object} buildBody
 * @property {(name: string, value: any) => { label: string, text: string }} describeValue
 */

const keepValues = values => values;

/**
 * useFormSubmit for a useRecordMutation `mutation`. An edit conflicts when the saved value differs
 * from the edit, from the user's own unresolved edits, and from its base value, which is the saved
 * value that the user last saw there.
 *
 * @param {object} options
 * @param {object} [options.record] The latest known state. It is absent for a new record.
 * @param {RecordAdapter} options.adapter
 */
const useRecordSubmit = (form, mutation, { record, adapter, onSuccess }) => {
  const { t } = useTranslation();
  const { flattenValues = keepValues } = adapter;
  const { defaultValues, isDirty } = useFormState({ control: form.control });
  const baseValuesRef = useRef(flattenValues(defaultValues));
  const { addUnresolvedEdits, listUnresolvedEdits, clearUnresolvedEdits } =
    useUnresolvedEdits(form);

  // A reset shows the new default values, except in the fields that keep an edit.
  useEffect(() => {
    const baseValues = { ...flattenValues(defaultValues) };
    const edits = pickChangedValues(
      flattenValues(form.getValues()),
      baseValues,
    );
    for (const name of Object.keys(edits)) {
      baseValues[name] = baseValuesRef.current[name];
    }
    baseValuesRef.current = baseValues;
  }, [form, defaultValues, flattenValues]);

  useEffect(() => {
    if (!isDirty) {
      form.clearErrors('root.conflict');
    }
  }, [form, isDirty]);

  const getBaseValue = name => baseValuesRef.current[name];
  const setBaseValue = (name, value) => {
    baseValuesRef.current = { ...baseValuesRef.current, [name]: value };
  };

  const buildConflict = (name, savedValue) => {
    const { label, text } = adapter.describeValue(name, savedValue);
    const description = t('field.labelWithValue', {
      label,
      value: text || t('editConflict.empty'),
    });
    return { name, savedValue, description };
  };

  const buildVariables = formValues => {
    const values = flattenValues(formValues);
    const baseValues = baseValuesRef.current;
    const unresolvedEdits = listUnresolvedEdits();
    const edits = {
      ...pickChangedValues(values, flattenValues(defaultValues)),
      ...pickChangedValues(values, baseValues),
    };
    for (const name of unresolvedEdits.flatMap(Object.keys)) {
      edits[name] = values[name];
    }

    const mergeEdits = savedRecord => {
      const savedValues = flattenValues(adapter.buildFormValues(savedRecord));
      let unseenChanges = pickChangedValues(savedValues, baseValues);
      for (const ownEdits of unresolvedEdits) {
        unseenChanges = pickChangedValues(unseenChanges, ownEdits);
      }
      return {
        body: adapter.buildBody(savedValues, edits),
        conflicts: Object.keys(pickChangedValues(edits, savedValues))
          .filter(name => name in unseenChanges)
          .map(name => buildConflict(name, savedValues[name])),
      };
    };
    return { record, edits, mergeEdits };
  };

  const submitForm = useFormSubmit(form, mutation, {
    buildVariables,
    onSuccess: savedRecord => {
      clearUnresolvedEdits();
      onSuccess(savedRecord);
    },
    onError: (error, { edits }) => {
      if (error.isOutcomeUnknown) {
        addUnresolvedEdits(edits);
      }
      error.conflicts?.forEach(({ name, savedValue }) =>
        setBaseValue(name, savedValue),
      );
    },
  });

  return { submitForm, getBaseValue, setBaseValue };
};

export default useRecordSubmit;
