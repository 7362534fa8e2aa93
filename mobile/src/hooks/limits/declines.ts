import { useNavigation } from '@react-navigation/native';
import {
  formatMoney,
  type Decline,
  type Instant,
  type limitApi,
  type Me,
  type Page,
  type Ward,
} from '@school-wallet/contract';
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
import { showBanner, toast, type Banner } from '@/store/toast';
import { takeStep } from './lost-steps';

export const useDeclines = (id: string) =>
  usePagedRead(queryKeys.declines(id), (cursor) => limitCalls.declines(id, cursor));

/** A toast, because the refresh after a write can take the matter's card off the screen. */
const showError = (error: Error) => toast(messageOf(error), 'error');

/** For what may come long after the tap, and so has to name its purchase. */
const tellAbout = ({ matter_id, amount_minor, merchant }: Decline, type: Banner['type'], title: string) =>
  showBanner({ id: matter_id, type, title, body: `${formatMoney(amount_minor)} at ${merchant}` });

function showState(decline: Decline) {
  const { state, still_refused_by, amount_minor } = decline;
  const obstacle = state === 'allowed' && still_refused_by;
  const but = obstacle ? `, but it cannot be paid yet. ${describeObstacle(obstacle, amount_minor)}` : '';
  tellAbout(decline, 'info', describeState(decline) + but);
}

interface MatterChange<Input> {
  send: (input: Input) => Promise<Decline>;
  onChanged?: (decline: Decline) => void;
  onError?: (error: Error) => void;
}

/** Any step in a matter. Its new state is put in every read that holds it, so that no two screens disagree. */
function useMatterChange<Input = void>(
  studentId: string,
  shown: Decline,
  { send, onChanged, onError = showError }: MatterChange<Input>,
) {
  const queryClient = useQueryClient();

  function putInReads(changed: Decline) {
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
  }

  function onLearnt(now: Decline, wasDone: boolean) {
    putInReads(now);
    if (!wasDone && now.state === shown.state) tellAbout(now, 'error', 'That did not go through. Try again.');
    else showState(now);
  }

  return useWrite({
    send: (input: Input) =>
      takeStep({ studentId, matterId: shown.matter_id, send: () => send(input), onLearnt }),
    onSuccess: (changed) => {
      putInReads(changed);
      onChanged?.(changed);
    },
    onError,
  });
}

export function useAllowDecline(ward: Ward, shown: Decline) {
  const navigation = useNavigation();
  const name = useWardName(ward);

  async function tellOutcome(decline: Decline) {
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

  const allow = useMatterChange(ward.id, shown, {
    send: (body: BodyOf<typeof limitApi.allowDecline>) => limitCalls.allowDecline(ward.id, shown.id, body),
    onChanged: (decline) => void tellOutcome(decline),
    onError: (error) => {
      if (hasCode(error, 'already_answered')) void offerToOverrule(error.message, error.details.answered_at);
      else showError(error);
    },
  });
  return allow;
}

export function useRefuseRequest(ward: Ward, shown: Decline) {
  const withdraw = useWithdrawApproval(ward, shown);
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

  return useMatterChange(ward.id, shown, {
    send: () => limitCalls.refuseRequest(ward.id, shown.id),
    onChanged: (decline) => void tellOutcome(decline),
  });
}

export const useWithdrawApproval = (ward: Ward, shown: Decline) =>
  useMatterChange(ward.id, shown, {
    send: () => limitCalls.withdrawApproval(ward.id, shown.id),
    onChanged: (decline) =>
      decline.state === 'withdrawn' ? toast('Approval withdrawn.') : showState(decline),
  });

export const useAskToAllow = (studentId: string, shown: Decline) =>
  useMatterChange(studentId, shown, { send: () => limitCalls.askToAllow(studentId, shown.id) });
