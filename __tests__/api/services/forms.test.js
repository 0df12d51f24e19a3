import { act, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { useImportQuestionnaireMutation } from '../../../src/api/services/forms';
import { mockApi } from '../../support/mockApi';
import { renderApiHook } from '../../support/renderApiHook';

/** Like React Native's Blob, it has no `Symbol.toStringTag`. */
class NativeBlob {}

/** Resolves to the body that axios hands to the network layer for `request`. */
const serializeBody = async request => {
  const response = await axios({
    ...request,
    adapter: async ({ data }) => ({ data }),
  });
  return response.data;
};

it("uploads a phone's Blob without serializing it", async () => {
  mockApi({ 'POST /staff/questionnaires/import': serializeBody });
  const { result } = await renderApiHook(useImportQuestionnaireMutation);
  const content = new NativeBlob();

  await act(() => result.current.mutate({ name: 'form.json', content }));

  await waitFor(() => expect(result.current.data).toBe(content));
});
