import { useState } from 'react';
import { EmptyState, Group, QueryView, Screen, Text, WriteButton } from '@/components/common';
import { AddNumberSheet } from '@/components/profile/AddNumberSheet';
import { SavedNumberRow } from '@/components/profile/SavedNumberRow';
import { useSavedNumbers } from '@/hooks/topup/saved-numbers';

export function SavedNumbersScreen() {
  const numbers = useSavedNumbers();
  const [adding, setAdding] = useState(false);
  return (
    <Screen
      queries={[numbers]}
      footer={
        numbers.data && <WriteButton label="Add a number" icon="plus" onPress={() => setAdding(true)} />
      }
    >
      <QueryView query={numbers}>
        {(list) =>
          list.length === 0 ? (
            <EmptyState
              icon="smartphone"
              title="No saved numbers yet."
              message="Top up starts with your own number. Save any others that you pay from."
            />
          ) : (
            <>
              <Text color="muted">Top up starts with your default number.</Text>
              <Group>
                {list.map((number, index) => (
                  <SavedNumberRow key={number.id} number={number} isDefault={index === 0} />
                ))}
              </Group>
            </>
          )
        }
      </QueryView>
      {adding && numbers.data && <AddNumberSheet saved={numbers.data} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
