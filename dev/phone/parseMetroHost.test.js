import { parseMetroHost } from './parseMetroHost';

test.each([
  ['the iOS simulator', 'http://localhost:8081/dev/phone/index.bundle?platform=ios', 'localhost'],
  ['the Android emulator', 'http://10.0.2.2:8081/dev/phone/index.bundle?platform=android', '10.0.2.2'],
])('returns the host that %s uses for Metro', (_deviceName, scriptUrl, expectedHost) => {
  expect(parseMetroHost(scriptUrl)).toBe(expectedHost);
});

test('rejects the URL of an embedded bundle', () => {
  expect(() => parseMetroHost('file:///Courtfolk.app/main.jsbundle')).toThrow(
    'scriptUrl must be a Metro URL, received file:///Courtfolk.app/main.jsbundle',
  );
});
