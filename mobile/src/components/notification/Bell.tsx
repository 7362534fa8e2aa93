import { useNavigation } from '@react-navigation/native';
import { IconButton } from '@/components/common';

export function Bell() {
  const navigation = useNavigation();
  return (
    <IconButton icon="bell" label="Notifications" onPress={() => navigation.navigate('Notifications')} />
  );
}
