import { useTranslation } from 'react-i18next';
import useDisclosure from '../../hooks/useDisclosure';
import { BottomSheet, EqualColumns } from '../ui';
import InsuranceCardTile from './InsuranceCardTile';
import InsuranceCardViewer from './InsuranceCardViewer';

const SidePhoto = ({ side, imageId }) => {
  const { t } = useTranslation('profile');
  const sheet = useDisclosure();
  if (!imageId) {
    return null;
  }
  return (
    <>
      <InsuranceCardTile side={side} imageId={imageId} onPress={sheet.open} />
      <BottomSheet
        isOpen={sheet.isOpen}
        title={t(`card.${side}.title`)}
        onClose={sheet.close}
      >
        <InsuranceCardViewer imageId={imageId} />
      </BottomSheet>
    </>
  );
};

/** Read-only thumbnails that open large. It renders nothing when neither side has a photo. */
const InsuranceCardPhotos = ({ cardFrontId, cardBackId }) =>
  cardFrontId || cardBackId ? (
    <EqualColumns minWidth={110} gap="md">
      <SidePhoto side="front" imageId={cardFrontId} />
      <SidePhoto side="back" imageId={cardBackId} />
    </EqualColumns>
  ) : null;

export default InsuranceCardPhotos;
