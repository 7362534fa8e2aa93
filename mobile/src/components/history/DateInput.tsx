import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dayOf, formatDate, type Day } from '@school-wallet/contract';
import { useState } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { Button, Icon, IconButton, Sheet, Text } from '@/components/common';
import { useFieldStyles } from '@/components/common/Field';
import { useServerNow } from '@/hooks/common/time';

interface Props {
  label: string;
  /** Empty for none. */
  value: Day;
  onChange: (day: Day) => void;
}

// The pickers work in the phone's zone, so a day goes in and out by its local calendar date.
const toDate = (day: Day) => new Date(`${day}T12:00:00`);
const toDay = (date: Date) =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);

export function DateInput({ label, value, onChange }: Props) {
  const box = useFieldStyles();
  const today = dayOf(useServerNow());
  const [draft, setDraft] = useState<Date | null>(null);
  const shown = value ? formatDate(value) : 'Any date';

  function open() {
    const start = toDate(value || today);
    if (Platform.OS === 'ios') return setDraft(start);
    DateTimePickerAndroid.open({
      mode: 'date',
      value: start,
      onValueChange: (_event, date) => onChange(toDay(date)),
    });
  }

  return (
    <View style={box.box}>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown}`}
        onPress={open}
        style={({ pressed }) => [
          box.padded,
          {
            flex: 1,
            flexDirection: 'row',
            alignItems: 'center',
            alignSelf: 'stretch',
            opacity: pressed ? 0.6 : 1,
          },
        ]}
      >
        <Icon name="calendar" />
        <Text color={value ? 'text' : 'muted'}>{shown}</Text>
      </Pressable>
      {!!value && <IconButton icon="x" label={`Clear ${label}`} onPress={() => onChange('')} />}
      {draft && (
        <Sheet visible title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            mode="date"
            display="inline"
            value={draft}
            onValueChange={(_event, date) => setDraft(date)}
          />
          <Button
            label="Done"
            onPress={() => {
              onChange(toDay(draft));
              setDraft(null);
            }}
          />
        </Sheet>
      )}
    </View>
  );
}
