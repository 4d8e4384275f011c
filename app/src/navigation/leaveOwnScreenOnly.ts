import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

const leavingTypes = ['GO_BACK', 'REPLACE'];

/**
 * By default `goBack` and `replace` act on whichever screen is on top, and after slow work that may
 * be another one, or the tabs. Here they act on the screen that asked, or on none once it has gone.
 */
export function leaveOwnScreenOnly<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const isLeaving = action.source !== undefined && leavingTypes.includes(action.type);
      if (!isLeaving) return router.getStateForAction(state, action, options);
      return router.getStateForAction(state, { ...action, target: state.key }, options) ?? state;
    },
  };
}
