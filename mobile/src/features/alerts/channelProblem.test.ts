import { findChannelProblem } from './channelProblem';
import { buildChannels } from './testing';

test.each([
  ['push is granted', {}, 'granted', null],
  ['chat is linked', { push: { isEnabled: false }, chat: { isLinked: true } }, 'denied', null],
  ["a browser's user has a phone", {}, 'unsupported', null],
  ["a browser's user has no phone", { push: { deviceCount: 0 } }, 'unsupported', 'noPushDevice'],
  ['the permission is denied', {}, 'denied', 'pushBlocked'],
  ['the permission was never requested', {}, 'undetermined', 'pushNotRequested'],
  ['push is off', { push: { isEnabled: false } }, 'granted', 'pushOff'],
  ['the server has no gateway', { push: { isAvailable: false } }, 'granted', 'pushOff'],
])('finds the channel problem when %s', (_, overrides, permission, expected) => {
  expect(findChannelProblem(buildChannels(overrides), permission)).toBe(expected);
});
