import { extractSignInCode, formatCountdown } from './signInCode';

describe('extractSignInCode', () => {
  it.each([
    ['012', '012'],
    ['012 345', '012345'],
    [' 012345\n', '012345'],
    ['0123456', '012345'],
    ['Valable 10 minutes : 012345', '012345'],
    ['abc', ''],
  ])('reads %j as %j', (text, expected) => {
    expect(extractSignInCode(text)).toBe(expected);
  });
});

describe('formatCountdown', () => {
  it.each([
    [9, '0:09'],
    [900, '15:00'],
    [3661, '1:01:01'],
  ])('writes %d seconds as %s', (seconds, expected) => {
    expect(formatCountdown(seconds)).toBe(expected);
  });
});
