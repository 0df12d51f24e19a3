import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../support/buttons';
import {
  SIGNATURE_STROKES,
  drawSignature,
  findHeading,
  renderWizardAfterDetails,
  signAndContinue,
} from '../../support/precheckin';
import { buildConsentForm } from '../../support/questionnaires';

const [POINTS] = SIGNATURE_STROKES;

/** Returns `propName` of the nearest native view around the pad that has it. */
const getEnclosingProp = propName => {
  let view = screen.getByTestId('signature-pad');
  while (!(propName in view.props)) {
    view = view.parent;
  }
  return view.props[propName];
};

it.each([
  ['9 points', POINTS.slice(1)],
  ['10 identical points', POINTS.map(() => POINTS[0])],
])('refuses a signature of %s', async (_, points) => {
  await renderWizardAfterDetails();

  await drawSignature([points]);
  await pressButton('Continue');

  expect(screen.getByText(/signature is too short/)).toBeOnTheScreen();
});

it('needs a new signature after Clear', async () => {
  await renderWizardAfterDetails();
  await drawSignature();

  await pressButton('Clear');
  await pressButton('Continue');

  expect(screen.getByText('Please sign in the box.')).toBeOnTheScreen();
});

it("needs the guardian's name and relationship for a minor", async () => {
  await renderWizardAfterDetails({ requiresGuardian: true });

  await signAndContinue();

  expect(screen.getAllByText(/^Please enter your/)).toHaveLength(2);
});

it('stops the page from scrolling for the length of a stroke', async () => {
  await renderWizardAfterDetails();

  await fireEvent(screen.getByTestId('signature-pad'), 'strokeStart');
  expect(getEnclosingProp('scrollEnabled')).toBe(false);

  await drawSignature();
  expect(getEnclosingProp('scrollEnabled')).toBe(true);
});

it('turns swipe-back off', async () => {
  await renderWizardAfterDetails();

  expect(getEnclosingProp('gestureEnabled')).toBe(false);
});

describe('after Change on a signed decision', () => {
  beforeEach(async () => {
    await renderWizardAfterDetails({
      consentForms: [buildConsentForm('Research'), buildConsentForm('Privacy')],
    });
    await pressButton('Accept');
    await pressButton('Accept');
    await drawSignature();
    await pressButton('Change decision: Research');
  });

  it.each(['Accept', 'Back'])('%s keeps the signature', async buttonName => {
    await pressButton(buttonName);
    await pressButton('Continue');

    expect(await findHeading('Review')).toBeOnTheScreen();
  });

  it('Decline says why the signature is gone', async () => {
    await pressButton('Decline');

    expect(screen.getByText('Please sign again')).toBeOnTheScreen();
  });

  it('Decline needs a new signature', async () => {
    await pressButton('Decline');
    await pressButton('Continue');

    expect(screen.getByText('Please sign in the box.')).toBeOnTheScreen();
  });
});
