// Where today's answers are meant to differ from a release's recorded ones. Each difference is in the changelog.

const AMENDMENTS = {
  '0.1.0'(answers, { people: { ama } }) {
    const answerTo = (as, route) => answers.find((each) => each.as === as && each.route === route).body;

    // The note on what Efua sent is no longer shown to Ama's other guardian.
    const seenByKwame = answerTo('kwame', 'GET /transactions').items;
    seenByKwame.find(({ type, wallet_id }) => type === 'transfer_in' && wallet_id === ama.wallet_id).note =
      null;
  },
};

export function expectedAnswers(version, release) {
  const answers = structuredClone(release.answers);
  AMENDMENTS[version]?.(answers, release);
  return answers;
}
