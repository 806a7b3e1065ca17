import { Linking } from 'react-native';
import linking from '../../src/Platform/linking';

test('resolves to true when an app opens the URL', async () => {
  Linking.openURL.mockResolvedValue();

  expect(await linking.openUrl('mailto:help@example.org')).toBe(true);
});

test('resolves to false when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));

  expect(await linking.openUrl('mailto:help@example.org')).toBe(false);
});
