import { screen, userEvent } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { pickPhotos } from '../../../src/hooks/media/pickPhotos';
import { renderWithTheme } from '../support/renderWithTheme';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

test.each([
  ['camera', /needs the camera/, ImagePicker.launchCameraAsync],
  ['library', /needs your photo library/, ImagePicker.launchImageLibraryAsync],
])(
  'a denied %s permission explains why and links to settings',
  async (source, explanation, launchPicker) => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockClear();
    renderWithTheme();
    const photos = pickPhotos(source, 8);

    expect(await screen.findByText(explanation, {}, { timeout: 60_000 })).toBeVisible();
    await userEvent.press(screen.getByRole('button', { name: 'Open settings' }));
    expect(await photos).toEqual([]);
    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(launchPicker).not.toHaveBeenCalled();
  },
);
