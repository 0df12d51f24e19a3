import { ApiError } from '../../src/api/errors';

export const VERSION_MISMATCH = new ApiError('rejected', {
  status: 409,
  code: 'version_mismatch',
  message: 'Someone else just changed these details.',
});

/** A record of a fake API. `handleSave` answers its PUT, and checks `expectedVersion`. */
export const createVersionedRecord = initialFields => {
  let record = { ...initialFields, version: 1 };
  const updateRecord = fields => {
    record = { ...record, ...fields, version: record.version + 1 };
    return record;
  };
  return {
    getRecord: () => record,
    updateRecord,
    handleSave: ({ data: { expectedVersion, ...fields } }) =>
      expectedVersion === record.version
        ? updateRecord(fields)
        : Promise.reject(VERSION_MISMATCH),
  };
};
