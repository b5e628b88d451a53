import { selectListedCategories } from './selectListedCategories';

const CATEGORIES = ['Cables', 'Drives', 'Fans', 'Pumps', 'Relays', 'Servo motors'];

test('lists the first five categories when there are no terms', () => {
  expect(selectListedCategories(CATEGORIES, [])).toEqual(CATEGORIES.slice(0, 5));
});

test('lists a matching category first', () => {
  expect(selectListedCategories(CATEGORIES, ['servo'])[0]).toBe('Servo motors');
});

test('lists a category that matches in another language first', () => {
  expect(selectListedCategories(CATEGORIES, ['모터'])[0]).toBe('Servo motors');
});
