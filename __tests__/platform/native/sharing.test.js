import Share from 'react-native-share';
import { sharing } from '../../../src/platform/native/sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

// React Native provides FileReader; Node does not.
global.FileReader = class {
  async readAsDataURL(blob) {
    this.result = `data:application/octet-stream;base64,${btoa(await blob.text())}`;
    this.onload();
  }
};

const FILE = {
  fileName: 'visit.json',
  mimeType: 'application/fhir+json',
  content: new Blob(['{}']),
};

const getShareOptions = () => Share.open.mock.lastCall[0];

it('shares the content under its own name and type', async () => {
  await sharing.shareFile(FILE);

  expect(getShareOptions()).toMatchObject({
    urls: ['data:application/fhir+json;base64,e30='],
    filenames: ['visit.json'],
    type: 'application/fhir+json',
  });
});

it("writes the file to the app's private cache", async () => {
  await sharing.shareFile(FILE);

  expect(getShareOptions().useInternalStorage).toBe(true);
});

it('does not treat a dismissed share sheet as a failure', async () => {
  await sharing.shareFile(FILE);

  expect(getShareOptions().failOnCancel).toBe(false);
});

it('shares text', async () => {
  await sharing.shareText('ABCD2345');

  expect(getShareOptions()).toEqual({
    message: 'ABCD2345',
    failOnCancel: false,
  });
});
