import type { ReactNode } from 'react';
import { Column, Text } from '@/components/common';

/** Tighter than a Section, so that three wards fit on a small phone. */
export function HomeSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <Text variant="strong" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}
