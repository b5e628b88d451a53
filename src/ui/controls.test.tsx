import { fireEvent, render, screen } from '@testing-library/react-native';

import {
  Button,
  Checkbox,
  InlineTextInput,
  ProgressBar,
  RatingInput,
  SearchField,
  TextField,
} from '.';

test('a loading button ignores presses', () => {
  const onPress = jest.fn();
  render(<Button label="Export" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Export', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a checkbox reports the opposite of its state', () => {
  const onChange = jest.fn();
  render(<Checkbox label="Card received" isChecked onChange={onChange} />);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Card received', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

test.each([
  ['4 stars', 4],
  ['3 stars', null],
])('pressing "%s" on a rating of 3 reports %s', (name, expectedValue) => {
  const onChange = jest.fn();
  render(
    <RatingInput
      label="Rating"
      value={3}
      getStarLabel={(starCount) => `${starCount} stars`}
      onChange={onChange}
    />,
  );

  fireEvent.press(screen.getByRole('radio', { name }));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test('an input does not write a changed defaultValue to the native view', () => {
  render(<InlineTextInput label="Notes" defaultValue="ㅎ" />);

  screen.rerender(<InlineTextInput label="Notes" defaultValue="하" />);

  expect(screen.getByLabelText('Notes')).toHaveProp('defaultValue', 'ㅎ');
});

test('a text field exposes its error as an alert', () => {
  render(<TextField label="Name" error="Enter a name" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
});

test('clearing a search field reports an empty query and removes the clear button', () => {
  const onChangeText = jest.fn();
  render(<SearchField label="Search" clearLabel="Clear" onChangeText={onChangeText} />);
  fireEvent.changeText(screen.getByLabelText('Search'), 'servo');

  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

  expect(onChangeText).toHaveBeenLastCalledWith('');
  expect(screen.queryByRole('button', { name: 'Clear' })).toBeNull();
});

test('a progress bar clamps its value to 100 percent', () => {
  render(<ProgressBar label="Targets" progress={1.4} />);

  expect(screen.getByRole('progressbar', { name: 'Targets' })).toHaveAccessibilityValue({
    now: 100,
  });
});
