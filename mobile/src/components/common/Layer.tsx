// Sheets and dialogs are drawn in the app's own view tree. Native modals would lie above the privacy cover, can leave
// iOS deaf to taps when two close at once, and may bring no keyboard for `autoFocus` on Android.
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { useAnnouncement } from '@/device/announce';

export interface LayerProps {
  label: string;
  /** Keeps its content, unseen, while another screen lies over its own. */
  hidden?: boolean;
  /** Called for Escape, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** The open layers by id. A Map keeps the order in which they opened, so the last is on top. */
const useLayers = create(() => ({ open: new Map<string, LayerProps>() }));

function place(id: string, layer?: LayerProps): void {
  const open = new Map(useLayers.getState().open);
  if (layer) open.set(id, layer);
  else open.delete(id);
  useLayers.setState({ open });
}

/** Draws its children in the LayerHost, where they still belong to this screen's navigation. */
export function Layer({ children, ...layer }: LayerProps) {
  const id = useId();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);

  useLayoutEffect(() => {
    // Or typing would go on in the field underneath.
    Keyboard.dismiss();
    return () => place(id);
  }, [id]);
  useLayoutEffect(() =>
    place(id, {
      ...layer,
      children: (
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
        </NavigationContext>
      ),
    }),
  );
  return null;
}

/** Draws the app with its layers above it. A screen reader reaches only the top one. */
export function LayerHost({ children }: { children: ReactNode }) {
  const layers = [...useLayers(({ open }) => open)];
  const top = layers.findLast(([, layer]) => !layer.hidden)?.[1];
  useAnnouncement(top?.label);

  useEffect(() => {
    if (!top) return;
    const presses = BackHandler.addEventListener('hardwareBackPress', () => {
      top.onDismiss();
      return true;
    });
    return () => presses.remove();
  }, [top]);

  return (
    <>
      {/* Never flattened, or hiding it would move the native screens to a new parent. */}
      <View collapsable={false} aria-hidden={top !== undefined} style={styles.app}>
        {children}
      </View>
      {layers.map(([id, layer]) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={layer !== top}
          onAccessibilityEscape={layer.onDismiss}
          style={[StyleSheet.absoluteFill, layer.hidden && styles.hidden]}
        >
          {layer.children}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 }, hidden: { display: 'none' } });
