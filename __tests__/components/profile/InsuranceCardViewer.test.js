import { fireEvent, screen } from '@testing-library/react-native';
import InsuranceCardViewer from '../../../src/components/profile/InsuranceCardViewer';
import { renderScreen } from '../../support/renderScreen';

jest.mock('../../../src/utils/dataUri', () => ({
  readDataUri: async () => 'data:image/jpeg;base64,AAAA',
}));

const ViewerScreen = () => <InsuranceCardViewer imageId="image-1" />;

it('takes the aspect ratio of an upright photo', async () => {
  await renderScreen(ViewerScreen, {
    responses: { 'GET /card-images/image-1': 'photo' },
  });
  const image = await screen.findByLabelText('Insurance card photo');

  await fireEvent(image, 'load', {
    nativeEvent: { source: { width: 300, height: 400 } },
  });

  expect(image.parent).toHaveStyle({ aspectRatio: 0.75 });
});
