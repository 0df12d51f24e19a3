/** Returns the entries of `values` whose content differs from that in `initialValues`. */
export const pickChangedValues = (values, initialValues) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(initialValues[name]),
    ),
  );
