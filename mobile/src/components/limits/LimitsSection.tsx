import { useNavigation } from '@react-navigation/native';
import type { Extra } from '@school-wallet/contract';
import type { ComponentProps, ReactNode } from 'react';
import { Group, Row, Section } from '@/components/common';
import type { Student } from '@/hooks/limits/ward';
import { Extras } from './Extras';
import { Periods } from './Periods';

type Props = Omit<ComponentProps<typeof Section>, 'children'> & {
  student: Student;
  extras?: Extra[];
  /** A further row, above the history. */
  children?: ReactNode;
};

export function LimitsSection({ student, extras, children, ...section }: Props) {
  const { navigate } = useNavigation();
  return (
    <Section {...section}>
      <Periods student={student} />
      <Extras studentId={student.id} extras={extras} />
      <Group>
        {children}
        <Row title="History of changes" onPress={() => navigate('LimitHistory', { wardId: student.id })} />
      </Group>
    </Section>
  );
}
