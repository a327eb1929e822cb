import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MenuButton } from '../../src/components/ui/MenuButton';
import { renderWithTheme } from './support/renderWithTheme';

test('a menu action runs at once on Android, and after the sheet’s dismissal on iOS', async () => {
  jest.useFakeTimers();
  const onPress = jest.fn();
  renderWithTheme(<MenuButton label="Share" actions={[{ label: 'Copy link', onPress }]} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Copy link' }));
  expect(screen.queryByText('Copy link')).toBeNull();
  expect(onPress).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);

  act(() => jest.runOnlyPendingTimers());
  expect(onPress).toHaveBeenCalledTimes(1);
});
