import {
  StackActions,
  type NavigationAction,
  type NavigationState,
  type Router,
} from '@react-navigation/native';
import { TABS_ROUTE } from './linking';
import type { NamedRoute } from './site-map';

const OPENING_ACTIONS = ['NAVIGATE', 'PUSH', 'REPLACE', 'POP_TO'];

/** Which screens are tabs depends on the role. Callers just name the screen, and the root stack finds it. */
export function reachingTabs<State extends NavigationState, Action extends NavigationAction>(
  stack: Router<State, Action>,
  tabs: NamedRoute[],
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const { name: screen, params }: { name?: string; params?: object } = action.payload ?? {};
      const opensTab = OPENING_ACTIONS.includes(action.type) && tabs.some(({ name }) => name === screen);
      const redirection = opensTab && StackActions.popTo(TABS_ROUTE, { screen, params });
      return stack.getStateForAction(state, { ...action, ...redirection }, options);
    },
  };
}
