import { Card, EmptyState } from '@/components/common';

export function NoWards() {
  return (
    <Card>
      <EmptyState icon="users" title="No wards linked yet. Ask your school to link your ward." />
    </Card>
  );
}
