import { EmptyState, Screen } from '@/components/common';

export function SupportScreen() {
  return (
    <Screen title="Support">
      <EmptyState icon="message-circle" title="Ask your school's office for help." />
    </Screen>
  );
}
