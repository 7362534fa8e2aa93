import { useState } from 'react';
import { EmptyState, ErrorNotice, Group, QueryView, Screen, Text, WriteButton } from '@/components/common';
import { AddNumberSheet } from '@/components/profile/AddNumberSheet';
import { SavedNumberRow } from '@/components/profile/SavedNumberRow';
import { useDeleteNumber } from '@/hooks/profile/profile';
import { useSavedNumbers } from '@/hooks/topup/topups';

export function SavedNumbersScreen() {
  const numbers = useSavedNumbers();
  const deletion = useDeleteNumber();
  const [adding, setAdding] = useState(false);
  return (
    <Screen
      queries={[numbers]}
      footer={<WriteButton label="Add a number" icon="plus" onPress={() => setAdding(true)} />}
    >
      <ErrorNotice error={deletion.error} />
      <QueryView query={numbers}>
        {(list) =>
          list.length === 0 ? (
            <EmptyState
              icon="smartphone"
              title="No saved numbers yet."
              message="Save the number you pay from, and Top up fills it in for you."
            />
          ) : (
            <>
              <Text color="muted">Top up starts with the first number.</Text>
              <Group>
                {list.map((number) => (
                  <SavedNumberRow
                    key={number.id}
                    number={number}
                    busy={deletion.isPending}
                    onDelete={() => deletion.mutate(number.id)}
                  />
                ))}
              </Group>
            </>
          )
        }
      </QueryView>
      {adding && <AddNumberSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
