import { removeSpeaker } from './removeSpeaker';

test.each([
  ['We mainly make servo motors.', 'Makes servo motors.'],
  ['We specialize in plugs and sockets.', 'Specializes in plugs and sockets.'],
  ['저희는 커넥터를 생산합니다.', '커넥터를 생산합니다.'],
  ['We make motors and sell drives.', null],
  ['We build our own encoders.', null],
  ['Our main product is a gripper.', null],
])('rewrites %j as %j', (sentence, expected) => {
  expect(removeSpeaker(sentence)).toBe(expected);
});
