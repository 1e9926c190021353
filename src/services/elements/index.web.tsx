import { Asset } from 'expo-asset';
import type { ReactElement } from 'react';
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

export function Pressable(props: PressableProps): ReactElement {
  return domElement('button', 'view', props, {
    type: 'button',
    'aria-disabled': props.disabled,
    onClick: props.onPress,
  });
}

export function Image({ source, size, tintColor, 'aria-label': alt = '', ...props }: ImageProps): ReactElement {
  const { uri } = Asset.fromModule(source);
  const tint = tintColor && { backgroundColor: tintColor, maskImage: `url("${uri}")` };
  return domElement('img', tintColor ? 'image tinted' : 'image', props, {
    // An element that is reused shows its last image until the next has loaded.
    key: uri,
    src: uri,
    alt,
    style: { width: size, height: size, ...tint },
  });
}
