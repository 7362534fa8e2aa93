import { useNavigation } from '@react-navigation/native';
import { normalisePhone, SECOND_MS } from '@school-wallet/contract';
import { useMutation } from '@tanstack/react-query';
import { hasCode } from '@/api/errors';
import { recoveryCalls } from '@/api/recovery';
import { useIdText } from '@/store/recovery';

/** Opens "Text me my ID". If a phone number was typed as the ID, it is carried along. */
export function useFindId(): (typedId: string) => void {
  const { navigate } = useNavigation();
  return (typedId) => {
    useIdText.setState({ phone: normalisePhone(typedId) }, true);
    navigate('FindId');
  };
}

async function textAccountIds(phone: string): Promise<void> {
  const resendAt = await recoveryCalls.textAccountIds(phone).then(
    ({ resend_in_s }) => Date.now() + resend_in_s * SECOND_MS,
    // The same SMS went out within the last minute, so that one is awaited.
    (error: unknown) => (hasCode(error, 'too_soon') ? error.retryAt : Promise.reject(error)),
  );
  useIdText.setState({ phone, resendAt });
}

export const useTextAccountIds = () =>
  useMutation({ meta: { refreshes: false }, mutationFn: textAccountIds });
