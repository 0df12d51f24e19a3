import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

const getPoint = ({ nativeEvent }) => ({
  x: nativeEvent.locationX,
  y: nativeEvent.locationY,
});

const FakeSignaturePad = ({ onStrokeStart, onStrokeEnd, style }) => {
  const strokesRef = useRef([]);
  const [strokes, setStrokes] = useState([]);

  const addPoint = event => {
    strokesRef.current.at(-1).push(getPoint(event));
    setStrokes([...strokesRef.current]);
  };

  const startStroke = event => {
    onStrokeStart();
    strokesRef.current.push([]);
    addPoint(event);
  };

  return (
    <View
      testID="signature-pad"
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={addPoint}
      onResponderRelease={() => onStrokeEnd([...strokesRef.current])}
      style={[styles.pad, style]}
    >
      <Svg width="100%" height="100%">
        {strokes.map((points, index) => (
          <Polyline
            key={index}
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke="black"
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  pad: { touchAction: 'none', userSelect: 'none' },
});

export default FakeSignaturePad;
