import { type ReactElement, type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { Column } from './stack';

function Cover({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => {
    Keyboard.dismiss();
    // Android's back button leaves the app, instead of closing the covered screens.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
  return <View style={StyleSheet.absoluteFill}>{children}</View>;
}

interface CoverableViewProps {
  /** An opaque screen that hides `children`. They stay mounted, so a draft survives. */
  cover: ReactElement | false;
  children: ReactNode;
}

export function CoverableView({ cover, children }: CoverableViewProps): ReactElement {
  return (
    <>
      <Column fill collapsable={false} aria-hidden={Boolean(cover)}>
        {children}
      </Column>
      {cover && <Cover>{cover}</Cover>}
    </>
  );
}
