import { EditConflictError } from './errors';
import useApiMutation from './useApiMutation';

const MAX_ATTEMPT_COUNT = 3;

// No record has this version, so the server accepts it only with a request that changes nothing.
// That settles whether a conflict is real, since only the server normalizes the typed values.
const OUTDATED_VERSION = 0;

/**
 * Saves edits to a record that someone else may change meanwhile. After a version mismatch it
 * applies the edits to the result of `fetchRecord`, and fails with an EditConflictError if they
 * conflict. Other options go to useApiMutation, whose `buildRequest` gets the request body.
 *
 * Variables: `record`, which is absent for a new one, and `mergeEdits(record)`, which returns
 * `{ body, conflicts }`.
 */
const useRecordMutation = ({ fetchRecord, ...options }) => {
  const saveEdits = async (
    { record, mergeEdits },
    sendBody,
    attemptNumber = 1,
  ) => {
    const { body, conflicts } = mergeEdits(record);
    const expectedVersion =
      conflicts.length > 0 ? OUTDATED_VERSION : record?.version;
    try {
      return await sendBody({ ...body, expectedVersion });
    } catch (error) {
      if (
        error.code !== 'version_mismatch' ||
        attemptNumber === MAX_ATTEMPT_COUNT
      ) {
        throw error;
      }
    }

    const currentRecord = await fetchRecord();
    const currentConflicts = mergeEdits(currentRecord).conflicts;
    if (currentConflicts.length > 0) {
      throw new EditConflictError(currentConflicts);
    }
    return saveEdits(
      { record: currentRecord, mergeEdits },
      sendBody,
      attemptNumber + 1,
    );
  };

  return useApiMutation({ ...options, runRequests: saveEdits });
};

export default useRecordMutation;
