import type { ComponentType, ReactElement } from 'react';
import {
  Image as NativeImage,
  Pressable as NativePressable,
  StyleSheet,
  Text as NativeText,
  View as NativeView,
} from 'react-native';
import type * as Native from 'react-native';

// The parts that every screen is made of. They take only the props that index.web.tsx has too.

type Shared = 'children' | 'style' | 'testID' | 'role' | `aria-${'label' | 'hidden'}`;

export type TouchProps = Pick<Native.ViewProps, 'onTouchStart' | 'onPointerDown'>;

export interface ViewProps
  extends
    TouchProps,
    Pick<Native.ViewProps, Shared | 'aria-live' | 'collapsable' | 'accessible' | 'accessibilityRole'> {
  /** In a browser, takes it out of a keyboard's reach. */
  inert?: boolean;
  onFocusCapture?: Native.CellRendererProps<unknown>['onFocusCapture'];
}

export interface TextProps extends Pick<
  Native.TextProps,
  Shared | 'allowFontScaling' | 'maxFontSizeMultiplier' | 'accessibilityLanguage'
> {
  numberOfLines?: 1;
  /** A browser's `accessibilityLanguage`. */
  lang?: 'he';
}

export interface PressableProps
  extends TouchProps, Pick<Native.ViewProps, Shared | `aria-${'checked' | 'selected' | 'expanded'}`> {
  disabled?: boolean;
  onPress?: (event: Native.GestureResponderEvent) => void;
}

export interface ImageProps extends Pick<Native.ImageProps, 'testID' | 'aria-label'> {
  source: number;
  /** It is square. */
  size: number;
  tintColor?: string;
  onError: () => void;
}

export const View: ComponentType<ViewProps> = NativeView;
export const Text = NativeText as ComponentType<TextProps>;
/** A run inside a Text. */
export const Span = Text;

export function Pressable({ style, ...rest }: PressableProps): ReactElement {
  return <NativePressable {...rest} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

/** Without a label, it is decoration. */
export function Image({ size, ...rest }: ImageProps): ReactElement {
  const isNamed = rest['aria-label'] !== undefined;
  return (
    <NativeImage
      {...rest}
      accessible={isNamed}
      aria-hidden={!isNamed}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
