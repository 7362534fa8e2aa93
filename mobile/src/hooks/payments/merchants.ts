import { queryKeys } from '@/api/query-keys';
import { walletCalls } from '@/api/wallets';
import { useRead } from '@/hooks/common/reads';

export const useMerchants = () => useRead({ queryKey: queryKeys.merchants, queryFn: walletCalls.merchants });
