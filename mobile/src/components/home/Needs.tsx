import { useNavigation } from '@react-navigation/native';
import type { Ward } from '@school-wallet/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Column, Group, IconDisc, Inline, Text, type IconName } from '@/components/common';
import { Answer } from '@/components/limits/Answer';
import { withWholeAmounts } from '@/components/limits/wording';
import { space, type Tone } from '@/constants/theme';
import { useLargeText } from '@/hooks/common/theme';
import { useServerNow } from '@/hooks/common/time';
import { needsOf, type Need } from '@/services/needs';
import { HomeSection } from './HomeSection';

const SHOWN_AT_FIRST = 3;

const LOOKS: Record<Need['kind'], { name: IconName; tone: Tone }> = {
  request: { name: 'help-circle', tone: 'warning' },
  band: { name: 'watch', tone: 'warning' },
  refusal: { name: 'slash', tone: 'danger' },
  balance: { name: 'trending-down', tone: 'warning' },
};

export function Needs({ wards = [] }: { wards?: Ward[] }) {
  const needs = needsOf(wards, useServerNow());
  const [unfolded, setUnfolded] = useState(false);
  if (needs.length === 0) return null;
  const more = needs.length - SHOWN_AT_FIRST;
  return (
    <HomeSection title="Needs you">
      <Group>
        {(unfolded ? needs : needs.slice(0, SHOWN_AT_FIRST)).map((need) => (
          <NeedRow key={need.id} need={need} />
        ))}
        {more > 0 && (
          <Button
            compact
            variant="link"
            icon={unfolded ? 'chevron-up' : 'chevron-down'}
            label={unfolded ? 'Show fewer' : `Show ${more} more`}
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
      </Group>
    </HomeSection>
  );
}

function NeedRow({ need: { kind, ward, title, detail, action } }: { need: Need }) {
  const navigation = useNavigation();
  const largeText = useLargeText();
  const isBeside = !largeText && !('answer' in action);
  const control =
    'answer' in action ? (
      <Answer ward={ward} decline={action.answer} />
    ) : (
      <Button
        compact
        variant="secondary"
        label={action.label}
        accessibilityLabel={`${action.label}: ${title}`}
        onPress={() => navigation.dispatch(action.open)}
      />
    );
  return (
    <Column gap="sm" style={styles.need}>
      <Inline gap="md">
        {!largeText && <IconDisc {...LOOKS[kind]} size={36} />}
        <View style={styles.words}>
          <Text variant="label">{withWholeAmounts(title)}</Text>
          <Text variant="small" color="muted">
            {withWholeAmounts(detail)}
          </Text>
        </View>
        {isBeside && control}
      </Inline>
      {!isBeside && control}
    </Column>
  );
}

const styles = StyleSheet.create({ need: { padding: space.md }, words: { flex: 1 } });
