import { Platform } from 'react-native';

const DISMISSAL_MS = 100;

/** Await this between closing a sheet and closing the one around it, or iOS leaves the outer one frozen on screen. */
export async function innerSheetClosed(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, DISMISSAL_MS));
}
