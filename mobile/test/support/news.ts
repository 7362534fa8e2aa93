// The server's side of push: one live token, and a cursor that counts the news already given.
import { refusal, server } from './server';

let all = [];
let issued = 0;

export const news = {
  token: undefined,
  add: (...events) => void all.push(...events),

  reset() {
    all = [];
    news.token = undefined;
    const after = () => all.length.toString(36);
    const withToken = (reply) => (request) =>
      request.token === news.token ? reply(request) : refusal('unauthorised');
    server.on('POST /push/register', () => ({
      push_token: (news.token = `push-${++issued}`),
      after: after(),
    }));
    server.on(
      'GET /push/messages',
      withToken(({ query }) => ({ items: all.slice(parseInt(query.after, 36)).reverse(), after: after() })),
    );
    server.on('DELETE /push/token', withToken(news.endToken));
  },

  endToken: () => void (news.token = undefined),
};
