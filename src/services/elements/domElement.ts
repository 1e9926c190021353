import { createElement, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import './defaults.css';

/** Called as a function, react-native-web's StyleSheet gives an element's classes and its inline style. */
const resolveStyles = StyleSheet as unknown as (styles: unknown[]) => [string, object | null];

const SAME_IN_THE_DOM = /^(aria-|children|role|lang|inert|disabled|onPointerDown|onFocusCapture|onError)/;

/** An element with React Native's `props`, on top of the classes of defaults.css and any `attributes` of its own. */
export function domElement(
  tag: string,
  defaults: string,
  props: { style?: unknown; testID?: string },
  attributes: Record<string, unknown> = {},
): ReactElement {
  const [classes, style] = resolveStyles([props.style]);
  const all: typeof attributes = { className: `${defaults} ${classes}`, style, 'data-testid': props.testID };
  for (const name in props) if (SAME_IN_THE_DOM.test(name)) all[name] = props[name as keyof typeof props];
  return createElement(tag, Object.assign(all, attributes));
}
