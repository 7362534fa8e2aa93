import type { Me } from '@school-wallet/contract';
import { Platform } from 'react-native';
import { Group, Row, Section, SwitchRow } from '@/components/common';
import { useNotificationPermission, useSetSmsAlerts } from '@/hooks/profile/profile';

function PermissionRow() {
  const { granted, change } = useNotificationPermission();
  if (Platform.OS === 'web') {
    return <Row icon="bell" title="Notifications" subtitle="Shown as banners while this page is open" />;
  }
  return (
    <Row
      icon={granted ? 'bell' : 'bell-off'}
      title={granted ? 'Notifications are on' : 'Turn on notifications'}
      subtitle={
        granted
          ? 'While the app is closed, they can be hours late'
          : 'For now, they show as banners in the app'
      }
      onPress={change}
    />
  );
}

const SMS_ROWS = {
  sms_alerts: {
    icon: 'message-square',
    title: 'SMS alerts',
    subtitle:
      "A ward's first refusal, request, low balance or missing band of the day; a band stopped by wrong PINs; a late top-up. At most 10 a day",
  },
  sms_over_half: {
    icon: 'shopping-bag',
    title: 'SMS for large purchases',
    subtitle: "A ward's first purchase of the day that is over half the daily limit",
  },
} as const;

function SmsRow({ me, setting }: { me: Me; setting: keyof typeof SMS_ROWS }) {
  const { mutate, isPending, variables } = useSetSmsAlerts();
  return (
    <SwitchRow
      {...SMS_ROWS[setting]}
      value={isPending ? Boolean(variables[setting]) : me[setting]}
      disabled={isPending}
      onChange={(value) => mutate({ [setting]: value })}
    />
  );
}

export function AlertSettings({ me }: { me: Me | undefined }) {
  const isGuardian = me?.role === 'guardian';
  return (
    <Section title="Alerts">
      <Group>
        <PermissionRow />
        {isGuardian && <SmsRow me={me} setting="sms_alerts" />}
        {isGuardian && me.sms_alerts && <SmsRow me={me} setting="sms_over_half" />}
      </Group>
    </Section>
  );
}
