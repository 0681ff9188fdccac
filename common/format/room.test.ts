import { formatRoom } from './room';

test.each(['12', '3B'])('formatRoom labels the number %s as a room', (room) => {
  expect(formatRoom(room)).toBe(`Room ${room}`);
});

test.each(['Room 1', 'Library', '2nd floor'])('formatRoom keeps the name %s', (room) => {
  expect(formatRoom(room)).toBe(room);
});
