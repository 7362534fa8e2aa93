import { Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { useColors } from '@/hooks/common/theme';
import { KeyboardAvoidingView } from './keyboard';
import { Layer, type LayerProps } from './Layer';

/** The dimmed layer under sheets and dialogs. A tap on it dismisses them. */
export function Overlay({ style, children, ...layer }: LayerProps & { style: ViewStyle }) {
  const { scrim } = useColors();
  return (
    <Layer {...layer}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={layer.onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.layer, style]}>
        {children}
      </KeyboardAvoidingView>
    </Layer>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' } });
