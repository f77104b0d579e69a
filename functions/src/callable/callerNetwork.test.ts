import { getCallerNetwork } from './callerNetwork';

test('uses the entry that the platform appended, not those from the client', () => {
  expect(getCallerNetwork('198.51.100.1, 198.51.100.2, 203.0.113.7')).toBe('203.0.113.7');
});

test.each(['2001:db8:0:5::1', '2001:db8:0:5:a:b:c:d', '2001:db8::5:1:2:3:4'])(
  'maps %s to its /64 network',
  (address) => {
    expect(getCallerNetwork(address)).toBe('2001:db8:0:5');
  },
);

test('keeps IPv4-mapped addresses apart', () => {
  expect(getCallerNetwork('::ffff:203.0.113.7')).not.toBe(getCallerNetwork('::ffff:203.0.113.8'));
});
