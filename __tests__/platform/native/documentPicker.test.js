import { pick } from '@react-native-documents/picker';
import { documentPicker } from '../../../src/platform/native/documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pick: jest.fn(),
  types: { json: 'public.json' },
}));

it("resolves to the file's name and content", async () => {
  pick.mockResolvedValue([
    { name: 'intake.json', uri: 'data:application/json,{}' },
  ]);

  const { name, content } = await documentPicker.pickDocument();

  expect([name, await content.text()]).toEqual(['intake.json', '{}']);
});

it('resolves to null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickDocument()).toBeNull();
});

it('rejects on any other error', async () => {
  pick.mockRejectedValue({ code: 'ASYNC_OP_IN_PROGRESS' });

  await expect(documentPicker.pickDocument()).rejects.toEqual({
    code: 'ASYNC_OP_IN_PROGRESS',
  });
});
