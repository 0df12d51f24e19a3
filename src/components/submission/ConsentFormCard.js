import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  Decoration,
  Divider,
  IconTile,
  Row,
  ThemedText,
} from '../ui';
import ConsentText from './ConsentText';

/** A consent form as the patient reads it. An unpublished form has no `version`. */
const ConsentFormCard = ({ title, version, body }) => {
  const { t } = useTranslation('precheckin');

  return (
    <Card gap="lg">
      <Row gap="md">
        <Decoration>
          <IconTile icon="file-document-outline" />
        </Decoration>
        <Column fill>
          <ThemedText role="heading" variant="heading" weight="bold">
            {title}
          </ThemedText>
          {Boolean(version) && (
            <ThemedText variant="small" color="textSubtle">
              {t('consent.version', { version })}
            </ThemedText>
          )}
        </Column>
      </Row>
      <Divider />
      <ConsentText body={body} />
    </Card>
  );
};

export default ConsentFormCard;
