import * as ImagePicker from 'expo-image-picker';

export type MediaSource = 'camera' | 'library';

const SOURCES = {
  camera: {
    requestPermission: () => ImagePicker.requestCameraPermissionsAsync(),
    launchPicker: ImagePicker.launchCameraAsync,
  },
  library: {
    requestPermission: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
    launchPicker: ImagePicker.launchImageLibraryAsync,
  },
};

/** Asks for the permission at this point of use. Resolves to null when it is denied. */
export async function pickMedia(source: MediaSource, options: ImagePicker.ImagePickerOptions) {
  const { requestPermission, launchPicker } = SOURCES[source];
  if (!(await requestPermission()).granted) return null;
  return (await launchPicker(options)).assets ?? [];
}
