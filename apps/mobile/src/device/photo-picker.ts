import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

export type PhotoSource = 'camera' | 'gallery';

const PURPOSE_KEY = 'roundbook.photoPurpose';

function urisOf({ assets }: ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

/** The system's gallery picker needs no permission. `purpose` comes back from `interruptedPick`. */
export async function pickPhotos(
  source: PhotoSource,
  { limit, purpose }: { limit: number; purpose: string },
): Promise<string[] | 'refused'> {
  if (Platform.OS === 'android') await AsyncStorage.setItem(PURPOSE_KEY, purpose);
  if (source === 'gallery')
    return urisOf(
      await launchImageLibraryAsync({ allowsMultipleSelection: limit > 1, selectionLimit: limit }),
    );
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? urisOf(await launchCameraAsync()) : 'refused';
}

/** What was picked after Android had closed the app to make room for the camera. It is handed over once. */
export async function interruptedPick(): Promise<{ purpose: string; uris: string[] } | null> {
  const result = await getPendingResultAsync();
  if (!result || !('assets' in result)) return null;
  return { purpose: (await AsyncStorage.getItem(PURPOSE_KEY)) ?? '', uris: urisOf(result) };
}
