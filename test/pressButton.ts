import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for an enabled button with the accessible name `name`, then presses it. */
export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
