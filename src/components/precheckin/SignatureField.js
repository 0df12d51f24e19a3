import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import { spacing } from '../../theme';
import { buildSignaturePath } from '../../utils/signaturePath';
import SignatureImage from '../submission/SignatureImage';
import { Button, Column, FieldMessage, Row, ThemedText } from '../ui';
import SignatureBox from './SignatureBox';

const HEIGHT_ABOVE_LINE = 144;

const SignatureField = ({
  ref,
  svgPath,
  signerName,
  error,
  onChange,
  onDrawingChange,
}) => {
  const { t } = useTranslation('precheckin', { keyPrefix: 'signature' });
  const { SignaturePad } = usePlatform();
  const [clearCount, setClearCount] = useState(0);
  // The pad cannot load strokes, so a signature from the draft is an image until it is cleared.
  const [isRestored, setIsRestored] = useState(svgPath !== '');

  const clearSignature = () => {
    setIsRestored(false);
    setClearCount(clearCount + 1);
    onDrawingChange(false);
    onChange('');
  };

  const saveStrokes = strokes => {
    onDrawingChange(false);
    onChange(buildSignaturePath(strokes));
  };

  return (
    <Column ref={ref} collapsable={false} gap="field">
      <Row wrap justify="space-between" style={styles.header}>
        <ThemedText role="heading" variant="heading">
          {t('prompt')}
        </ThemedText>
        <Button
          variant="text"
          size="inline"
          icon="eraser"
          label={t('clear')}
          onPress={clearSignature}
        />
      </Row>
      <SignatureBox
        signerName={signerName}
        isInvalid={Boolean(error)}
        pad={
          !isRestored && (
            <View
              accessible
              role="img"
              aria-label={t('padLabel')}
              accessibilityHint={t('padHint')}
              style={StyleSheet.absoluteFill}
            >
              <SignaturePad
                key={clearCount}
                onStrokeStart={() => onDrawingChange(true)}
                onStrokeEnd={saveStrokes}
                style={StyleSheet.absoluteFill}
              />
            </View>
          )
        }
      >
        <View style={styles.areaAboveLine}>
          {isRestored && (
            <SignatureImage svgPath={svgPath} height={HEIGHT_ABOVE_LINE} />
          )}
        </View>
      </SignatureBox>
      <FieldMessage error={error} />
    </Column>
  );
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xxs, marginBottom: -spacing.xs },
  areaAboveLine: { height: HEIGHT_ABOVE_LINE },
});

export default SignatureField;
