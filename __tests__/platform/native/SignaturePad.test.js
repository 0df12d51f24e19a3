import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import SignaturePad from '../../../src/platform/native/SignaturePad';

const mockInjectJavaScript = jest.fn();

// The real signature library runs on top of this mock.
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    WebView: ({ ref, ...props }) => {
      useImperativeHandle(ref, () => ({
        injectJavaScript: mockInjectJavaScript,
      }));
      return <View testID="web-view" {...props} />;
    },
  };
});

const onStrokeStart = jest.fn();
const onStrokeEnd = jest.fn();

const renderPad = () =>
  render(
    <SignaturePad onStrokeStart={onStrokeStart} onStrokeEnd={onStrokeEnd} />,
    { wrapper: GestureHandlerRootView },
  );

const postCanvasMessage = data =>
  fireEvent(screen.getByTestId('web-view'), 'message', {
    nativeEvent: { data },
  });

beforeEach(() => jest.clearAllMocks());

it('reports the start of a stroke', async () => {
  await renderPad();

  await postCanvasMessage('BEGIN');

  expect(onStrokeStart).toHaveBeenCalledTimes(1);
});

it('requests the points when a stroke ends', async () => {
  await renderPad();

  await postCanvasMessage('END');

  expect(mockInjectJavaScript).toHaveBeenCalledWith('getData();true;');
});

it('requests the points when the system interrupts a stroke', async () => {
  await renderPad();

  await fireEvent(screen.getByTestId('web-view'), 'touchCancel');

  expect(mockInjectJavaScript).toHaveBeenCalledWith('getData();true;');
});

it('reports the coordinates of every stroke', async () => {
  await renderPad();

  await postCanvasMessage(
    JSON.stringify([
      { color: 'black', points: [{ x: 1, y: 2, time: 10 }] },
      { color: 'black', points: [{ x: 3, y: 4, time: 20 }] },
    ]),
  );

  expect(onStrokeEnd).toHaveBeenCalledWith([
    [{ x: 1, y: 2 }],
    [{ x: 3, y: 4 }],
  ]);
});

it('keeps a stroke from the enclosing scroll view on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await renderPad();

  expect(screen.getByTestId('web-view')).toHaveProp(
    'nestedScrollEnabled',
    true,
  );
  expect(getByGestureTestId('signature-stroke').config.enabled).toBe(false);
});

it('keeps a stroke from the scroll and swipe-back gestures on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await renderPad();

  expect(getByGestureTestId('signature-stroke').config).toMatchObject({
    enabled: true,
    minDist: 0,
    cancelsTouchesInView: false,
  });
});
