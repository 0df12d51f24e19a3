import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import useAnimatedNumber from '../../hooks/useAnimatedNumber';
import useAnnouncement from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import {
  STEPS,
  isPageUpdated,
  listSkippedSteps,
} from '../../utils/precheckinPages';
import { Screen, StackHeader } from '../layout';
import { Column, IconButton, Notice, Row, ThemedText } from '../ui';
import StepHint from './StepHint';
import StepProgress from './StepProgress';

/** The frame of the wizard's current page. Other props go to Screen. */
const StepScreen = ({ wizard, subtitle, children, ...screenProps }) => {
  const { t } = useTranslation('precheckin');
  const opacity = useAnimatedNumber(1, { initialValue: 0 });
  const { page, pages, initialPages, draft } = wizard;
  // Read once, so that the notice does not disappear and move the page during an edit.
  const [isUpdated] = useState(() => isPageUpdated(page, draft, initialPages));
  const skippedSteps = listSkippedSteps(pages, page);
  const position = {
    number: STEPS.indexOf(page.step) + 1,
    total: STEPS.length,
  };
  const title = t(`steps.${page.step}`);
  const stepCount = t('stepCount', position);
  useAnnouncement([title, stepCount, subtitle].join('. '));

  return (
    <Screen
      {...screenProps}
      width="form"
      header={
        <>
          <StackHeader
            title={t('title')}
            onBack={wizard.goBack}
            action={
              <IconButton
                icon="close"
                label={t('close')}
                onPress={wizard.close}
              />
            }
          />
          <StepProgress {...position} />
        </>
      }
    >
      <Animated.View style={[styles.content, { opacity }]}>
        <Column gap="xxs" style={styles.titles}>
          <Row wrap justify="space-between" align="baseline" gap="xs">
            <ThemedText role="heading" variant="display">
              {title}
            </ThemedText>
            <ThemedText weight="semibold" tone="accent">
              {stepCount}
            </ThemedText>
          </Row>
          <ThemedText color="textSubtle">{subtitle}</ThemedText>
        </Column>
        {skippedSteps.map(step => (
          <StepHint
            key={step}
            icon="check-circle-outline"
            text={t(`skipped.${step}`, { number: STEPS.indexOf(step) + 1 })}
          />
        ))}
        {isUpdated && (
          <Notice
            tone="warning"
            icon="update"
            title={t(`updated.${page.step}.title`)}
            message={t(`updated.${page.step}.message`)}
          />
        )}
        {children}
      </Animated.View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  titles: { paddingHorizontal: spacing.xxs },
});

export default StepScreen;
