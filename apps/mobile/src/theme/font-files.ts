import createIconSet from '@expo/vector-icons/createIconSet';
import icons from './icons.json';

// `npm run fonts` makes these files.
export const MaterialIcons = createIconSet(
  icons,
  'material',
  require('../../assets/fonts/MaterialIcons.ttf'),
);

export const FONT_FILES = {
  Inter_400Regular: require('../../assets/fonts/Inter_400Regular.ttf'),
  Inter_500Medium: require('../../assets/fonts/Inter_500Medium.ttf'),
  Inter_600SemiBold: require('../../assets/fonts/Inter_600SemiBold.ttf'),
  Inter_700Bold: require('../../assets/fonts/Inter_700Bold.ttf'),
  ...MaterialIcons.font,
};
