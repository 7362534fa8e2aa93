import { useNavigation } from '@react-navigation/native';
import type { Decline, Instant, limitApi, Me, Page, Ward } from '@school-wallet/contract';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import type { BodyOf } from '@/api/client';
import { hasCode, messageOf } from '@/api/errors';
import { limitCalls } from '@/api/limits';
import { queryKeys } from '@/api/query-keys';
import { haptics } from '@/device/haptics';
import { useWardName } from '@/hooks/account/wallets';
import { usePagedRead } from '@/hooks/common/reads';
import { useWrite } from '@/hooks/common/writes';
import { describeState } from '@/services/matter-state';
import { describeObstacle, remedyFor } from '@/services/obstacles';
import { confirm } from '@/store/dialog';
import { toast } from '@/store/toast';

export const useDeclines = (id: string) =>
  usePagedRead(queryKeys.declines(id), (cursor) => limitCalls.declines(id, cursor));

/** A toast, because the refresh after a write can take the matter's card off the screen. */
const showError = (error: Error) => toast(messageOf(error), 'error');

/** For a matter that someone else has moved on since. */
const showState = (decline: Decline) => toast(`${describeState(decline)}.`, 'news');

async function asItIsNow(studentId: string, earlier: Decline): Promise<Decline> {
  const now = await limitCalls.declines(studentId).catch(() => undefined);
  return now?.items.find(({ matter_id }) => matter_id === earlier.matter_id) ?? earlier;
}

type MatterAnswer = Decline | { decline: Decline };
const declineIn = (answer: MatterAnswer) => ('decline' in answer ? answer.decline : answer);

interface MatterChange<Input> {
  send: (input: Input) => Promise<MatterAnswer>;
  onChanged?: (decline: Decline) => void;
  onError?: (error: Error) => void;
}

/** Any step in a matter. Its new state is put in every read that holds it, so that no two screens disagree. */
function useMatterChange<Input = void>(
  studentId: string,
  { send, onChanged, onError = showError }: MatterChange<Input>,
) {
  const queryClient = useQueryClient();
  return useWrite({
    send,
    freshen: (late) => asItIsNow(studentId, declineIn(late)),
    outlivesControl: true,
    onSuccess: (answer) => {
      const changed = declineIn(answer);
      const update = (declines: Decline[]) =>
        declines.map((decline) => (decline.matter_id === changed.matter_id ? changed : decline));
      queryClient.setQueryData<Ward[]>(queryKeys.wards, (wards) =>
        wards?.map((ward) => ({ ...ward, refusals_today: update(ward.refusals_today) })),
      );
      queryClient.setQueryData<Me>(
        queryKeys.me,
        (me) => me?.refusals_today && { ...me, refusals_today: update(me.refusals_today) },
      );
      queryClient.setQueryData<InfiniteData<Page<Decline>>>(
        queryKeys.declines(studentId),
        (list) =>
          list && { ...list, pages: list.pages.map((page) => ({ ...page, items: update(page.items) })) },
      );
      onChanged?.(changed);
    },
    onError,
  });
}

export function useAllowDecline(ward: Ward, declineId: string) {
  const navigation = useNavigation();
  const name = useWardName(ward);

  async function tellOutcome(decline: Decline) {
    if (decline.state !== 'allowed') return showState(decline);
    haptics.success();
    const obstacle = decline.still_refused_by;
    if (!obstacle) return toast(`Allowed. ${name} can pay now.`);
    const remedy = remedyFor(obstacle, ward);
    const agreed = await confirm({
      title: `Allowed, but ${name} cannot pay yet`,
      message: describeObstacle(obstacle, decline.amount_minor, ward),
      confirmLabel: remedy.label,
      cancelLabel: 'Later',
    });
    if (agreed) navigation.dispatch(remedy.open);
  }

  async function offerToOverrule(whoSaidNo: string, answeredAt?: Instant | null) {
    const agreed = await confirm({
      title: 'The answer was no',
      message: whoSaidNo,
      confirmLabel: 'Allow anyway',
      cancelLabel: 'Leave it at no',
    });
    if (agreed) allow.mutate({ despite_no: true, seen_answered_at: answeredAt });
  }

  const allow = useMatterChange(ward.id, {
    send: (body: BodyOf<typeof limitApi.allowDecline>) => limitCalls.allowDecline(ward.id, declineId, body),
    onChanged: (decline) => void tellOutcome(decline),
    onError: (error) => {
      if (hasCode(error, 'already_answered')) void offerToOverrule(error.message, error.details.answered_at);
      else showError(error);
    },
  });
  return allow;
}

export function useRefuseRequest(ward: Ward, declineId: string) {
  const withdraw = useWithdrawApproval(ward, declineId);
  const name = useWardName(ward);

  async function tellOutcome(decline: Decline) {
    const { state, answered_by_name } = decline;
    if (state === 'denied') return toast(`We told ${name} the answer is no.`);
    if (state !== 'allowed') return showState(decline);
    const agreed = await confirm({
      title: `${answered_by_name ?? 'Another guardian'} has already allowed it`,
      message: `It stays allowed unless you withdraw that before ${name} pays.`,
      confirmLabel: 'Withdraw it',
      cancelLabel: 'Leave it allowed',
    });
    if (agreed) withdraw.mutate();
  }

  return useMatterChange(ward.id, {
    send: () => limitCalls.refuseRequest(ward.id, declineId),
    onChanged: (decline) => void tellOutcome(decline),
  });
}

export const useWithdrawApproval = (ward: Ward, declineId: string) =>
  useMatterChange(ward.id, {
    send: () => limitCalls.withdrawApproval(ward.id, declineId),
    onChanged: (decline) =>
      decline.state === 'withdrawn' ? toast('Approval withdrawn.') : showState(decline),
  });

export const useAskToAllow = (studentId: string, declineId: string) =>
  useMatterChange(studentId, { send: () => limitCalls.askToAllow(studentId, declineId) });
