import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCardImageQuery } from '../../api/services/profile';
import { spacing } from '../../theme';
import { QueryContent } from '../feedback';
import { IconButton } from '../ui';
import InsuranceCardImage, { CARD_ASPECT_RATIO } from './InsuranceCardImage';

const ZOOM_FACTOR = 2;

/** The uncropped photo at the width of a sheet, with a zoom for small print. */
const InsuranceCardViewer = ({ imageId }) => {
  const { t } = useTranslation('profile');
  const query = useCardImageQuery(imageId);
  const [frameWidth, setFrameWidth] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(CARD_ASPECT_RATIO);
  const width = isZoomed ? ZOOM_FACTOR * frameWidth : frameWidth;

  return (
    <View onLayout={event => setFrameWidth(event.nativeEvent.layout.width)}>
      <QueryContent
        query={query}
        skeleton={<InsuranceCardImage imageId={imageId} />}
      >
        {() => (
          <>
            <ScrollView horizontal scrollEnabled={isZoomed}>
              <InsuranceCardImage
                imageId={imageId}
                onLoad={({ nativeEvent: { source } }) =>
                  setAspectRatio(source.width / source.height)
                }
                style={{ width, aspectRatio }}
              />
            </ScrollView>
            <View style={styles.zoomButton}>
              <IconButton
                icon={
                  isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'
                }
                label={t(isZoomed ? 'card.zoomOut' : 'card.zoomIn')}
                onPress={() => setIsZoomed(!isZoomed)}
              />
            </View>
          </>
        )}
      </QueryContent>
    </View>
  );
};

const styles = StyleSheet.create({
  zoomButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});

export default InsuranceCardViewer;
