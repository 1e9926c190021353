import { router } from 'expo-router';
import { CommonActions, StackActions, type NavigationAction } from 'expo-router/react-navigation';
import { useLayoutEffect } from 'react';
import { getItem } from '../../services/catalogue';
import { itemAddress, type Address } from '../../utils/address';
import type { ItemRef } from '../../utils/courseItem';

export interface Navigator {
  dispatch: (action: NavigationAction) => void;
}

let stack: Navigator | undefined;

/** Lets screens be opened on the stack itself. `router` would parse a path, and redraw the app's root twice more. */
export function useAsStack(navigator: Navigator): void {
  // In place before the first frame, and so before any tap.
  useLayoutEffect(() => {
    stack = navigator;
  }, [navigator]);
}

export function openScreen(...[name, params]: Address): void {
  stack?.dispatch(CommonActions.navigate(name, params));
}

/** Back then skips the screen that is open now. */
export function replaceScreen(...[name, params]: Address): void {
  stack?.dispatch(StackActions.replace(name, params));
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
