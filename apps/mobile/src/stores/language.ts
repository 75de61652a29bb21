import AsyncStorage from '@react-native-async-storage/async-storage';
import { LANGUAGES, type Language } from '@roundbook/domain';
import { getLocales } from 'expo-localization';
import { declareLanguage } from '@/device/page';
import { i18n } from '@/i18n';

const LANGUAGE_KEY = 'roundbook.language';

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

async function applyLanguage(language: Language): Promise<void> {
  declareLanguage(language);
  await i18n.changeLanguage(language);
}

/** The person's own choice, or else the first of the device's languages that we speak. */
export async function restoreLanguage(): Promise<void> {
  const wishes = [
    await AsyncStorage.getItem(LANGUAGE_KEY),
    ...getLocales().map((locale) => locale.languageCode),
  ];
  await applyLanguage(wishes.find(isLanguage) ?? 'en');
}

export async function chooseLanguage(language: Language): Promise<void> {
  await applyLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_KEY, language);
}
