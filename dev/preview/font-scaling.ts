import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const DEFAULT_ROOT_FONT_SIZE = 16;

/** react-native-web defines Text and TextInput with `forwardRef`. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function getScaledLength(length: number, maxScale: TextProps['maxFontSizeMultiplier']): string {
  const remLength = `${length / DEFAULT_ROOT_FONT_SIZE}rem`;
  return maxScale ? `min(${remLength}, ${length * maxScale}px)` : remLength;
}

function scaleTextProps(props: TextProps): TextProps {
  if (props.allowFontScaling === false) return props;
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  const scaledStyle: object = {
    fontSize: fontSize && getScaledLength(fontSize, props.maxFontSizeMultiplier),
    lineHeight: lineHeight && getScaledLength(lineHeight, props.maxFontSizeMultiplier),
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Emulates a phone's text size setting, which react-native-web lacks: text and `fontScale` follow
 * the root element's font size. `fontScale` updates on the next resize event.
 */
export function emulateFontScaling(): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props), ref);
  }
  Dimensions.addEventListener('change', (dimensions) => {
    const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
    dimensions.window.fontScale = rootFontSize / DEFAULT_ROOT_FONT_SIZE;
  });
}
