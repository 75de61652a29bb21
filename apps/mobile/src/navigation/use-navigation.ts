import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AppParams, RouteName } from './routes';

/** Reaches any screen by name. Give the current screen's name to type `setParams`. */
export function useAppNavigation<Name extends RouteName = RouteName>(): NativeStackNavigationProp<
  AppParams,
  Name
> {
  return useNavigation();
}

export function useParams<Name extends RouteName>(): NonNullable<AppParams[Name]> {
  return (useRoute().params ?? {}) as NonNullable<AppParams[Name]>;
}
