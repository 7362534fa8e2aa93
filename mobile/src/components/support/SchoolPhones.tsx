import { formatPhone, type School } from '@school-wallet/contract';
import { Linking } from 'react-native';
import { Group, Row } from '@/components/common';
import { toast } from '@/store/toast';

const dial = (phone: string) =>
  Linking.openURL(`tel:${phone}`).catch(() => toast(`Dial ${formatPhone(phone)} from a phone.`, 'error'));

/** A row for each school that has given its number. Calling needs no data connection. */
export function SchoolPhones({ schools }: { schools: School[] }) {
  const rows = [...new Map(schools.map((school) => [school.id, school])).values()].flatMap(
    ({ id, name, phone }) =>
      phone ? (
        <Row
          key={id}
          icon="phone"
          title={`Call ${name}`}
          subtitle={formatPhone(phone)}
          onPress={() => dial(phone)}
        />
      ) : (
        []
      ),
  );
  return rows.length > 0 ? <Group>{rows}</Group> : null;
}
