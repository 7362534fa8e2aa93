import { ScrollView } from 'react-native';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/common/theme';
import { answerDialog, useDialog } from '@/store/dialog';
import { Button } from './Button';
import { Column } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** Draws `confirm()`'s question. */
export function DialogHost() {
  const styles = useStyles();
  const question = useDialog(({ open }) => open);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive } = question;
  return (
    <Overlay label={title} onDismiss={() => answerDialog(false)} style={styles.layer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {!!message && <Text color="muted">{message}</Text>}
        <Column gap="sm" style={styles.buttons}>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => answerDialog(true)}
          />
          <Button label={cancelLabel} variant="neutral" onPress={() => answerDialog(false)} />
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  layer: { justifyContent: 'center', paddingHorizontal: space.lg },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: space.sm, padding: space.lg },
  buttons: { marginTop: space.md },
}));
