import { Button, Group, Row, Screen, Text } from '@/components/common';
import { useAnswerNotificationQuestion } from '@/hooks/auth/session';
import { useIsGuardian } from '@/store/session';

export function SetupNotificationsScreen() {
  const answer = useAnswerNotificationQuestion();
  const guardian = useIsGuardian();
  return (
    <Screen
      title="Allow notifications?"
      subtitle="Last step"
      footer={
        <>
          <Button
            label="Allow notifications"
            loading={answer.isPending}
            onPress={() => answer.mutate(true)}
          />
          <Button label="Not now" variant="link" onPress={() => answer.mutate(false)} />
        </>
      }
    >
      <Text color="muted">We can tell you when:</Text>
      <Group>
        <Row
          icon="plus"
          tone="success"
          title={guardian ? 'A top-up arrives or fails' : 'Money reaches your wallet'}
        />
        <Row icon="shopping-bag" title={guardian ? 'A purchase is large or refused' : 'Your limits change'} />
        <Row icon="watch" tone="warning" title="A wristband is suspended" />
      </Group>
      <Text variant="small" color="muted">
        While the app is closed, they can be hours late. If you say no, they show as banners inside the app.
      </Text>
    </Screen>
  );
}
