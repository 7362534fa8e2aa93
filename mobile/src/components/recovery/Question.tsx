import type { ReactNode } from 'react';
import { Column, Text } from '@/components/common';

/** The one thing that a step asks, and a sentence about it. */
export function Question({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="xs">
      <Text variant="title" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text color="muted">{children}</Text>
    </Column>
  );
}
