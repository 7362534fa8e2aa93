// The phone's push token and its cursor. The open app and the background task both read news through here, one at
// a time, so nothing is shown twice or missed.
import { createTurns, type Notification } from '@school-wallet/contract';
import { Credentials } from '@/api/credentials';
import { hasCode, signedOut } from '@/api/errors';
import { pushCalls } from '@/api/notifications';
import { backgroundTask } from '@/device/background-task';
import { tray } from '@/device/tray';
import { saved } from '../saved/saved';

/** Gets the news oldest first. If it answers false, the same news is offered again next time. */
type Show = (news: Notification[], userId: string) => Promise<boolean> | boolean;

const ignore = () => {};

/** Ending the feed starts a new queue, which is how work in the old one knows to drop its answer. */
let queue = createTurns();

function inTurn<Result>(work: (assertOpen: () => void) => Promise<Result>): Promise<Result> {
  const own = queue;
  return own(() =>
    work(() => {
      if (queue !== own) throw signedOut();
    }),
  );
}

/** The signed-in account's push token, which is fetched if the phone has none. */
function tokenFor(userId: string): Promise<string> {
  const session = Credentials.current;
  return inTurn(async (assertOpen) => {
    const found = await saved.newsFeed.read();
    const feed = found?.userId === userId ? found : null;
    if (feed?.token) return feed.token;
    if (!session) throw signedOut();
    session.assertCurrent();
    const { push_token: token, after } = await pushCalls.register(session);
    assertOpen();
    await saved.newsFeed.write({ userId, token, after: feed?.after ?? after });
    return token;
  });
}

/** Needs no session. The cursor moves only after the news has been shown. */
const deliver = (show: Show) =>
  inTurn(async (assertOpen) => {
    const feed = await saved.newsFeed.read();
    if (!feed?.token) return;
    const answer = await pushCalls
      .messages(feed.token, feed.after)
      .catch((error: unknown) => (hasCode(error, 'unauthorised') ? null : Promise.reject(error)));
    assertOpen();
    // The server has forgotten this device. The cursor stays, for the token that the next session gets.
    if (!answer) return saved.newsFeed.write({ ...feed, token: null });
    if (answer.after === feed.after || !(await show([...answer.items].reverse(), feed.userId))) return;
    assertOpen();
    await saved.newsFeed.write({ ...feed, after: answer.after });
  });

function end(): Promise<void> {
  queue = createTurns();
  return inTurn(async () => {
    const feed = await saved.newsFeed.read();
    await saved.newsFeed.remove();
    tray.clear();
    backgroundTask.stop();
    // If the server cannot be told, it is left with a token that nobody holds.
    if (feed?.token) pushCalls.unregister(feed.token).catch(ignore);
  });
}

/** Whose news the phone is fetching. */
const owner = async () => (await saved.newsFeed.read())?.userId;

export const newsFeed = { tokenFor, deliver, end, owner };
