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
      subtitle={granted ? 'They arrive while the app is open' : 'For now, they show as banners in the app'}
      onPress={change}
    />
  );
}

export function AlertSettings({ me }: { me: Me | undefined }) {
  const setSmsAlerts = useSetSmsAlerts();
  return (
    <Section title="Alerts">
      <Group>
        <PermissionRow />
        {me?.role === 'guardian' && (
          <SwitchRow
            icon="message-square"
            title="SMS alerts"
            subtitle="A day's first refused payment, a suspended band, a late top-up"
            value={setSmsAlerts.isPending ? setSmsAlerts.variables : me.sms_alerts}
            disabled={setSmsAlerts.isPending}
            onChange={setSmsAlerts.mutate}
          />
        )}
      </Group>
    </Section>
  );
}
