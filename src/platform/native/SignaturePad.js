import { useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import SignatureCanvas from 'react-native-signature-canvas';

// Reduces the library's page to a transparent canvas that fills the view.
const CANVAS_ONLY_CSS = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    background: transparent;
    border: none;
    box-shadow: none;
  }
  .m-signature-pad--footer { display: none; }
`;

const parseStrokes = json =>
  JSON.parse(json).map(({ points }) => points.map(({ x, y }) => ({ x, y })));

/** @param {import('../contracts').SignaturePadProps} props */
const SignaturePad = ({ onStrokeStart, onStrokeEnd, style }) => {
  const canvasRef = useRef(null);
  const requestStrokes = () => canvasRef.current.getData();

  // On iOS this gesture is recognized before the page's scroll and swipe-back gestures and so
  // prevents them. On Android it would cancel the stroke; `nestedScrollEnabled` is used there.
  const strokeGesture = usePanGesture({
    testID: 'signature-stroke',
    enabled: Platform.OS === 'ios',
    minDistance: 0,
    cancelsTouchesInView: false,
    cancelsJSResponder: false,
  });

  return (
    <GestureDetector gesture={strokeGesture}>
      {/* The library reports no end for a stroke that the system interrupts. */}
      <View collapsable={false} style={style} onTouchCancel={requestStrokes}>
        <SignatureCanvas
          ref={canvasRef}
          nestedScrollEnabled
          penColor="black"
          minWidth={1.5}
          maxWidth={3}
          minDistance={2}
          webStyle={CANVAS_ONLY_CSS}
          webviewContainerStyle={styles.webView}
          onBegin={onStrokeStart}
          onEnd={requestStrokes}
          onGetData={json => onStrokeEnd(parseStrokes(json))}
        />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});

export default SignaturePad;
