import { groupNoticesByReason } from '../../utils/forms';
import { Card, Column, Notice, Row, SectionTitle, ThemedText } from '../ui';

/** Every one of `notices`, in one card for each reason. */
const ImportNoticeList = ({ title, icon, tone, notices }) =>
  notices.length > 0 && (
    <>
      <SectionTitle title={title} />
      {groupNoticesByReason(notices).map(({ reason, texts }) => (
        <Card key={reason} role="group" aria-label={reason}>
          <Notice icon={icon} tone={tone} message={reason} />
          <Column gap="field">
            {texts.map((text, index) => (
              <Row key={index} align="flex-start">
                <ThemedText aria-hidden color="textSubtle">
                  •
                </ThemedText>
                <ThemedText weight="medium" numberOfLines={4}>
                  {text}
                </ThemedText>
              </Row>
            ))}
          </Column>
        </Card>
      ))}
    </>
  );

export default ImportNoticeList;
