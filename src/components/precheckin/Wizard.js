import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import ConsentStep from './ConsentStep';
import ProfileStep from './ProfileStep';
import QuestionnaireStep from './QuestionnaireStep';
import ReviewStep from './ReviewStep';
import SignatureStep from './SignatureStep';
import useWizard from './useWizard';
import VisitStep from './VisitStep';

const STEP_COMPONENTS = {
  visit: VisitStep,
  profile: ProfileStep,
  questionnaire: QuestionnaireStep,
  consent: ConsentStep,
  signature: SignatureStep,
  review: ReviewStep,
};

/** Takes the options of useWizard. */
const Wizard = props => {
  const wizard = useWizard(props);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { backButton } = usePlatform();
  const { page, pages } = wizard;
  const isFirstPage = page === pages[0];
  const Step = STEP_COMPONENTS[page.step];

  const handleBackButton = useEffectEvent(() => {
    wizard.goBack();
    return true;
  });
  useEffect(
    () =>
      isFocused ? backButton.subscribe(() => handleBackButton()) : undefined,
    [backButton, isFocused],
  );

  // Swipe-back would leave the whole wizard, and could start from a stroke of the signature.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: isFirstPage });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isFirstPage]);

  return <Step key={`${page.key} ${page.revision}`} wizard={wizard} />;
};

export default Wizard;
