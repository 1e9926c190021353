import { router, useNavigationContainerRef } from 'expo-router';
import { CommonActions, StackActions, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { getItem } from '../../services/catalogue/catalogue';
import { itemAddress, type Address } from '../../utils/address';
import type { ItemRef } from '../../utils/course/courseItem';

let root: { dispatch: (action: NavigationAction) => void } | undefined;
/** From a tap on the first frame, which the navigators would undo as they finish mounting. */
let waiting: NavigationAction | undefined;

function dispatch(action: NavigationAction): void {
  if (root) root.dispatch(action);
  else waiting = action;
}

/** For the parent of the navigators. Screens open on them directly: `router` would parse a path, and redraw twice more. */
export function useDirectNavigation(): void {
  const container = useNavigationContainerRef();
  useEffect(() => {
    root = container;
    if (waiting) container.dispatch(waiting);
    return () => (root = waiting = undefined);
  }, [container]);
}

/** Changes nothing, and takes the router through its steps. */
export function rehearseNavigation(): void {
  dispatch(CommonActions.setParams({}));
}

export function openScreen(...[name, params]: Address): void {
  dispatch(CommonActions.navigate(name, params));
}

/** Back then skips the screen that is open now. */
export function replaceScreen(...[name, params]: Address): void {
  dispatch(StackActions.replace(name, params));
}

export function openItem(item: ItemRef): void {
  openScreen(...itemAddress(item));
}

/** Opens `firstId`'s card in a deck of just these items, which leaves Continue where it was. */
export function openMisses(itemIds: string[], firstId: string): void {
  openScreen(...itemAddress(getItem(firstId), itemIds));
}

export function goHome(): void {
  router.dismissTo('/');
}

/** A screen opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
