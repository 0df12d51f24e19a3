import { screen, userEvent } from '@testing-library/react-native';

export const pressButton = async name =>
  userEvent.press(await screen.findByRole('button', { name, disabled: false }));
