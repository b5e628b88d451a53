import { Alert } from 'react-native';

import { createDialogs } from './dialogs';

const REQUEST = { title: 'Delete this show?', confirmLabel: 'Delete', cancelLabel: 'Cancel' };

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves with %s', async (label, expectedResult) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons.find((button) => button.text === label).onPress(),
    );

  expect(await createDialogs().requestConfirmation(REQUEST)).toBe(expectedResult);
});

test('dismissing the dialog resolves with false', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, _buttons, options) => options.onDismiss());

  expect(await createDialogs().requestConfirmation(REQUEST)).toBe(false);
});
