import { useRef } from 'react';

/**
 * Returns a getter for the `expectedVersion` of a form. That is the version with which the form
 * opened, so the first submit reports any change since, and the current version after that report.
 */
const useExpectedVersion = (record, mutation) => {
  const versionRef = useRef(record?.version);

  return () => {
    if (mutation.error?.code === 'version_mismatch') {
      versionRef.current = record.version;
    }
    return versionRef.current;
  };
};

export default useExpectedVersion;
