import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { useStores } from '@/context/StoresContext';
import { EMPTY_INPUT } from '@/domain/calculator/input-reducer';

/** Remounts the tabs on the current one, which closes any finance form. */
function createTabsReset({ index, routes }: NavigationState) {
  return CommonActions.reset({
    index,
    routes: routes.map((route) =>
      route.name === 'Tabs'
        ? { name: route.name, params: { screen: getFocusedRouteNameFromRoute(route) } }
        : { name: route.name, key: route.key },
    ),
  });
}

/** Returns a function that drops everything in memory that refers to rows that were replaced. */
export function useResetCaches() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { calculatorStore, businessStore, historyStore } = useStores();

  return function resetCaches() {
    calculatorStore.setState({ input: EMPTY_INPUT });
    businessStore.setState(businessStore.getInitialState());
    historyStore.setState(historyStore.getInitialState());
    void queryClient.resetQueries();
    navigation.dispatch(createTabsReset);
  };
}
