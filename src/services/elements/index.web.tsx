import { Asset } from 'expo-asset';
import type { MouseEvent, ReactElement } from 'react';
import type { ImageProps, PressableProps, TextProps, ViewProps } from '.';
import { domElement } from './domElement';

// As index.tsx, straight onto the DOM. Each of react-native-web's own parts runs a dozen hooks for gestures and
// measuring, which none of these needs.

export function View(props: ViewProps): ReactElement {
  return domElement('div', 'view', props);
}

export function Text(props: TextProps): ReactElement {
  return domElement(props.role === 'heading' ? 'h1' : 'div', props.numberOfLines ? 'text one-line' : 'text', props, {
    dir: props.lang ? 'rtl' : 'ltr',
    // For the browser tests, which scale text as a phone would.
    'data-max-scale': props.maxFontSizeMultiplier,
  });
}

export function Span(props: TextProps): ReactElement {
  return domElement('span', '', props, { dir: props.lang && 'rtl' });
}

/** As on a phone, a finger leaves the keyboard's focus alone. Holding a mouse back too would cost Firefox the pressed look. */
function keepFocus(event: MouseEvent): void {
  const { sourceCapabilities } = event.nativeEvent as { sourceCapabilities?: { firesTouchEvents: boolean } | null };
  if (sourceCapabilities?.firesTouchEvents) event.preventDefault();
}

export function Pressable(props: PressableProps): ReactElement {
  return domElement('button', 'view', props, {
    type: 'button',
    'aria-disabled': props.disabled,
    onClick: props.onPress,
    onMouseDown: keepFocus,
  });
}

export function Image({ source, size, tintColor, 'aria-label': alt = '', ...props }: ImageProps): ReactElement {
  const { uri } = Asset.fromModule(source);
  // Every browser has the prefixed mask. Without one, the image would be a square of ink.
  const tint = tintColor && { backgroundColor: tintColor, WebkitMask: `url("${uri}") 0 0 / 100%` };
  return domElement('img', tintColor ? 'image tinted' : 'image', props, {
    // An element that is reused shows its last image until the next has loaded.
    key: uri,
    src: uri,
    alt,
    style: { width: size, height: size, ...tint },
  });
}
