import { useNavigation } from '@react-navigation/native';
import { formatMoney, type Ward } from '@school-wallet/contract';
import { Card, Inline, Text } from '@/components/common';

export function WardCard({ ward }: { ward: Ward }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('WardDetail', { wardId: ward.id })}>
      <Inline spread>
        <Text variant="strong">{ward.full_name}</Text>
        <Text variant="heading">{formatMoney(ward.wallet.balance_minor)}</Text>
      </Inline>
    </Card>
  );
}
