import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** When `shouldClose` becomes true, pops the lowest screen of `groupId` and every screen above it. */
export function useCloseGroupScreens(groupId, shouldClose) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!shouldClose) {
      return;
    }
    const { routes } = navigation.getState();
    const lowestIndex = routes.findIndex(route => route.params?.groupId === groupId);
    if (lowestIndex > 0) {
      navigation.dispatch(StackActions.pop(routes.length - lowestIndex));
    }
  }, [navigation, groupId, shouldClose]);
}
