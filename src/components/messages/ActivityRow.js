import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import useClinicTime from '../../hooks/useClinicTime';
import {
  createThemedStyles,
  FIXED_SHAPE_MAX_FONT_SCALE,
  radii,
  spacing,
} from '../../theme';
import { isLongMessage } from '../../utils/messages';
import {
  Chip,
  Column,
  Decoration,
  Divider,
  Icon,
  Row,
  ThemedText,
  Touchable,
} from '../ui';
import MessageIcon from './MessageIcon';

const PREVIEW_LINE_COUNT = 4;

/** One message. The rows of a day join into one card, from `isFirst` to `isLast`. */
const ActivityRow = ({ message, isFirst, isLast, isDayUnread, onOpen }) => {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const { formatTime } = useClinicTime();
  const isTextLarge =
    useWindowDimensions().fontScale > FIXED_SHAPE_MAX_FONT_SCALE;
  const isUnread = !message.readAt;
  const isLong = isLongMessage(message);

  return (
    <View
      style={[
        styles.segment,
        isDayUnread && styles.highlighted,
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      <Touchable onPress={() => onOpen(message)} style={styles.row}>
        <Decoration>
          <MessageIcon kind={message.kind} isMuted={!isUnread} />
        </Decoration>
        <Column fill gap="xxs">
          <Row wrap={isTextLarge} justify="space-between" align="flex-start">
            <ThemedText weight={isUnread ? 'bold' : 'medium'}>
              {message.title}
            </ThemedText>
            {isUnread && (
              <View style={styles.chip}>
                <Chip label={t('new')} tone="filled" />
              </View>
            )}
          </Row>
          <ThemedText
            color={isUnread ? 'textDefault' : 'textSubtle'}
            numberOfLines={isLong ? PREVIEW_LINE_COUNT : undefined}
          >
            {message.body}
          </ThemedText>
          <Row wrap justify="space-between">
            <ThemedText variant="small" color="textSubtle">
              {formatTime(message.sentAt)}
            </ThemedText>
            {(isLong || Boolean(message.appointmentId)) && (
              <Row gap="xxs">
                <ThemedText variant="small" weight="semibold" tone="accent">
                  {t(isLong ? 'readMore' : 'viewVisit')}
                </ThemedText>
                <Icon name="chevron-right" size={18} tone="accent" />
              </Row>
            )}
          </Row>
        </Column>
      </Touchable>
      {!isLast && <Divider />}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  segment: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.separatorLine,
    backgroundColor: colors.cardBackground,
  },
  highlighted: { borderColor: colors.accentLine },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.lg },
  // The chip is taller than the title's line, and the row must keep its height once it is read.
  chip: { marginTop: -spacing.field },
}));

export default memo(ActivityRow);
