export { ScreenHeader } from './screen-header';
export { useAppNavigation, useParams } from './use-navigation';
