/** Returns the entries of `values` that differ from `initialValues`. */
export const pickChangedValues = (values, initialValues) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => value !== initialValues[name],
    ),
  );
