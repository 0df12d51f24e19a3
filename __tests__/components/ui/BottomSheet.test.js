import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Modal from 'react-native-modal';
import { BottomSheet } from '../../../src/components/ui';
import FakePlatformProvider from '../../support/FakePlatformProvider';

jest.mock('react-native-modal', () => jest.fn(() => null));

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

it.each([
  ['ios', 'onModalHide', 0],
  ['ios', 'onDismiss', 1],
  ['android', 'onModalHide', 1],
])(
  'on %s, %s calls onHidden %d times',
  async (os, eventName, expectedCount) => {
    jest.replaceProperty(Platform, 'OS', os);
    const onHidden = jest.fn();
    await render(
      <BottomSheet isOpen={false} title="Title" onHidden={onHidden} />,
      { wrapper: FakePlatformProvider },
    );

    const [modalProps] = Modal.mock.lastCall;
    modalProps[eventName]?.();

    expect(onHidden).toHaveBeenCalledTimes(expectedCount);
  },
);
