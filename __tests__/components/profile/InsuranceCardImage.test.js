import { dehydrate, useQueryClient } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { ApiError } from '../../../src/api/errors';
import { createPersistOptions } from '../../../src/api/queryPersistence';
import InsuranceCardImage from '../../../src/components/profile/InsuranceCardImage';
import { renderScreen } from '../../support/renderScreen';

jest.mock('../../../src/utils/dataUri', () => ({
  readDataUri: async () => 'data:image/jpeg;base64,AAAA',
}));

const renderImage = async response => {
  let queryClient;
  const ImageScreen = () => {
    queryClient = useQueryClient();
    return <InsuranceCardImage imageId="image-1" />;
  };
  await renderScreen(ImageScreen, {
    responses: { 'GET /card-images/image-1': response },
  });
  return queryClient;
};

it('keeps a loaded photo out of the persisted cache', async () => {
  const queryClient = await renderImage('photo');

  await screen.findByLabelText('Insurance card photo');

  const { dehydrateOptions } = createPersistOptions();
  expect(dehydrate(queryClient, dehydrateOptions).queries).toEqual([]);
});

it('says so when the photo cannot be loaded', async () => {
  await renderImage(new ApiError('offline'));

  expect(await screen.findByText("Couldn't load")).toBeOnTheScreen();
});

it('does not download a photo again when every query is invalidated', async () => {
  const downloadPhoto = jest.fn(() => 'photo');
  const queryClient = await renderImage(downloadPhoto);
  await screen.findByLabelText('Insurance card photo');

  await act(() => queryClient.invalidateQueries());

  expect(downloadPhoto).toHaveBeenCalledTimes(1);
});
