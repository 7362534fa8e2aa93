import { Button, Group, Row, Sheet } from '@/components/common';

export function HelpSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  return (
    <Sheet visible={visible} title="Getting your code" onClose={onClose}>
      <Group>
        <Row
          icon="hash"
          title="Check the account ID"
          subtitle="It is on the slip from your school, and under Profile on any phone that is still logged in. A mistyped ID gets no SMS."
        />
        <Row
          icon="smartphone"
          title="Look at the right phone"
          subtitle="The SMS goes to the number that the school has. For a student, that may be a parent's. On a weak signal it can take a few minutes."
        />
        <Row
          icon="home"
          title="Ask the school office"
          subtitle="Lost SIM, new number or no tries left? Go in person with your ID card. They can change the number and give you a temporary password."
        />
      </Group>
      <Button label="Got it" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
