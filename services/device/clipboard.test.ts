import NativeClipboard from '@react-native-clipboard/clipboard';

import { deviceClipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ getString: jest.fn() }));

it.each([
  ['The null hypothesis', 'The null hypothesis'],
  ['null', ''],
])('reads the native text %j as %j', async (nativeText, expectedText) => {
  jest.mocked(NativeClipboard.getString).mockResolvedValue(nativeText);

  expect(await deviceClipboard.getText()).toBe(expectedText);
});
