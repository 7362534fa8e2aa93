import { Children, Fragment, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { MESSAGES } from '@/constants/messages';
import { radius, size, space, type Tint } from '@/constants/theme';
import { makeStyles, useColors, useLargeText } from '@/hooks/common/theme';
import { useIsAfterWrite } from '@/hooks/common/writes';
import { useOnline } from '@/store/connection';
import { Card } from './Card';
import { Icon, IconDisc, type IconName } from './Icon';
import { Inline } from './Layout';
import { SwitchFace } from './SwitchFace';
import { Text, type TextColor } from './Text';

/** A card of rows with a line between each two. */
export function Group({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as { key?: string }).key ?? index}>
          {index > 0 && <View style={styles.line} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface RowWordsProps {
  title: string;
  subtitle?: string;
  color: TextColor;
  children?: ReactNode;
}

export function RowWords({ title, subtitle, color, children }: RowWordsProps) {
  const styles = useStyles();
  return (
    <View style={styles.words}>
      <Text variant="strong" color={color}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="small" color="muted">
          {subtitle}
        </Text>
      )}
      {children}
    </View>
  );
}

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tint;
  /** At the right, or under the words when text is large. It replaces a pressable row's chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  onPress,
  disabled,
  accessibilityLabel,
}: RowProps) {
  const styles = useStyles();
  const stacked = useLargeText();
  const content = (
    <>
      {icon && !stacked && <IconDisc name={icon} tone={tone} />}
      <RowWords title={title} subtitle={subtitle} color={disabled ? 'muted' : 'text'}>
        {stacked && trailing && <View style={styles.stacked}>{trailing}</View>}
      </RowWords>
      {trailing ? !stacked && <View>{trailing}</View> : onPress && <Icon name="chevron-right" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

/** A fact and its value, as on a receipt. */
export function DetailRow({ label, value }: { label: string; value: string }) {
  const styles = useStyles();
  return (
    <Inline spread style={styles.detail}>
      <Text color="muted">{label}</Text>
      <Text variant="strong" selectable>
        {value}
      </Text>
    </Inline>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A setting kept on the server, so it is disabled offline and says why. */
export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps) {
  const colors = useColors();
  const online = useOnline();
  const off = useIsAfterWrite() || disabled || !online;
  return (
    <Pressable
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      disabled={off}
      onPress={() => onChange(!value)}
      style={({ pressed }) => pressed && { backgroundColor: colors.fill }}
    >
      <Row
        {...row}
        subtitle={online ? row.subtitle : MESSAGES.offline}
        trailing={<SwitchFace value={value} disabled={off} />}
      />
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  group: { gap: 0, padding: 0, overflow: 'hidden', borderRadius: radius.card },
  line: { height: 1, marginLeft: space.base, backgroundColor: colors.border },
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.base,
    paddingVertical: space.md,
  },
  pressed: { backgroundColor: colors.fill },
  words: { flex: 1 },
  stacked: { alignItems: 'flex-start', marginTop: space.xs },
  detail: { columnGap: space.base, rowGap: 0, paddingHorizontal: space.base, paddingVertical: space.md },
}));
