import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { useColors } from '@/hooks/common/theme';
import { KeyboardAvoidingView } from './keyboard';

interface Props {
  label: string;
  /** Called for a tap outside, Escape and Android's back button. */
  onDismiss: () => void;
  style: ViewStyle;
  children: ReactNode;
}

/** The dimmed layer under sheets and dialogs. */
export function Overlay({ label, onDismiss, style, children }: Props) {
  const { scrim } = useColors();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.layer, style]}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' } });
