import { limitApi, walletApi } from '@school-wallet/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useBackend } from '../support/backend';

const backend = useBackend();
const PERIODS = ['daily', 'weekly', 'monthly'];
const HOUR = 3_600_000;

/** Shares no code with the product: it names periods by arithmetic and adds the whole history up every time. */
class NaiveModel {
  balance = 30_000;
  history = [];
  limits = { daily: null, weekly: null, monthly: null };
  defaults = { daily: null, weekly: null, monthly: null };
  suppliesExempt = false;
  allowed = { daily: true, weekly: true, monthly: true };

  limit(period) {
    return this.allowed[period] ? (this.limits[period] ?? this.defaults[period]) : null;
  }

  forget(isGone) {
    this.history = this.history.filter(({ type }) => !isGone(type));
  }

  total(type, period) {
    const days = (time) => Math.floor(Date.parse(time) / (24 * HOUR));
    // 1 January 1970 was a Thursday.
    const nameOf = {
      daily: days,
      weekly: (time) => Math.floor((days(time) + 3) / 7),
      monthly: (time) => time.slice(0, 7),
    }[period];
    const counted = this.history.filter(
      (event) => event.type === type && nameOf(event.at) === nameOf(backend.now()),
    );
    return counted.reduce((sum, event) => sum + event.amount, 0);
  }

  figures(period) {
    const limit = this.limit(period);
    const extra = limit === null ? 0 : this.total(`${period} extra`, period);
    const spent = this.total('purchase', period);
    const remaining = limit === null ? null : Math.max(0, limit + extra - spent);
    return {
      allowed: this.allowed[period],
      limit_minor: limit,
      extra_minor: extra,
      spent_minor: spent,
      outside_minor: this.total('outside', period),
      remaining_minor: remaining,
    };
  }

  blocking(amount) {
    return PERIODS.filter((period) => amount > (this.figures(period).remaining_minor ?? Infinity));
  }

  spending() {
    const remainders = PERIODS.map((period) => this.figures(period).remaining_minor ?? Infinity);
    const periods = Object.fromEntries(PERIODS.map((period) => [period, this.figures(period)]));
    return { can_spend_now_minor: Math.min(this.balance, ...remainders), ...periods };
  }

  record(type, amount, more = {}) {
    this.history.push({ type, amount, at: backend.now(), ...more });
  }
}

const ACTIONS = {
  async purchase({ school, model }, { amount, pick }) {
    const { ward, guardian } = school;
    const till = pick % 5 < 2 ? school.bookshop : school.canteen;
    const approval = `approval of ${amount} at ${till.id}`;
    const outside = model.total(approval, 'daily') > 0 || (till === school.bookshop && model.suppliesExempt);
    const blocking = outside ? [] : model.blocking(amount);
    const inApp = async () => {
      await ward.ok(walletApi.merchants);
      const body = {
        merchant_id: till.id,
        amount_minor: amount,
        device_key: (await ward.session()).device_key,
      };
      return ward.call(walletApi.purchase, { body });
    };
    const { body, code } = await (pick % 3 === 0 ? inApp() : school.buy(ward, amount, { till }));
    if (blocking.length === 0) {
      expect(code).toBe(amount > model.balance ? 'insufficient_balance' : undefined);
      if (code) return;
      model.balance -= amount;
      model.forget((type) => type === approval);
      return model.record(outside ? 'outside' : 'purchase', amount, {
        reference: body.reference,
        price: amount,
        till,
      });
    }
    expect(body.error).toMatchObject({ code: 'limit_exceeded', details: { periods: blocking } });
    if (pick % 2 === 0) return;
    await guardian.ok(limitApi.allowDecline, {
      params: { id: ward.id, decline_id: body.error.details.decline_id },
    });
    model.record(approval, amount);
    // Most approvals are used at once. The rest wait for a later step, or for midnight.
    if (pick % 7 > 1) await ACTIONS.purchase({ school, model }, { amount, pick: pick + 5 });
  },
  async refund({ school, model }, { amount, pick }) {
    const sales = model.history.filter(({ reference }) => reference);
    const sale = sales[pick % sales.length];
    if (!sale) return;
    const part = pick % 2 === 0 ? sale.price : Math.ceil(amount / 3);
    expect((await school.refund(sale.reference, part, sale)).code).toBe(
      part > sale.amount ? 'refund_too_large' : undefined,
    );
    if (part > sale.amount) return;
    sale.amount -= part;
    model.balance += part;
  },
  async limit({ school, model }, { amount, period, pick }) {
    const value = [null, 0, amount, amount * 2, amount * 3, amount * 5][pick % 6];
    const { code } = await school.guardian.call(limitApi.save, {
      params: school.ward,
      body: { [`${period}_minor`]: value },
    });
    expect(code).toBe(model.allowed[period] || value === null ? undefined : 'period_not_allowed');
    if (!model.allowed[period] || value === model.limits[period]) return;
    model.limits[period] = value;
    if (value === null) model.forget((type) => type === `${period} extra`);
    if (value === 0) model.forget((type) => /extra|approval/.test(type));
  },
  async schoolDefault({ school, model }, { amount, period, pick }) {
    model.defaults[period] = [null, amount, amount * 3][pick % 3];
    await school.setPolicy({ [`default_${period}_minor`]: model.defaults[period] });
    if ((model.limits[period] ?? model.defaults[period]) === null)
      model.forget((type) => type === `${period} extra`);
  },
  async exempt({ school, model }) {
    model.suppliesExempt = !model.suppliesExempt;
    await school.setLimits(school.ward, { exempt_categories: model.suppliesExempt ? ['supplies'] : [] });
  },
  async extra({ school, model }, { amount, period }) {
    const { code } = await school.guardian.call(limitApi.grantExtra, {
      params: school.ward,
      body: { period, amount_minor: amount },
    });
    if (!model.allowed[period]) return expect(code).toBe('period_not_allowed');
    expect(code).toBe(model.limit(period) === null ? 'no_limit_set' : undefined);
    if (!code) model.record(`${period} extra`, amount);
  },
  async policy({ school, model }, { period, pick }) {
    model.allowed[period] = pick % 3 > 0;
    await school.setPolicy({ [`allow_${period}`]: model.allowed[period] });
  },
  jump(_, { pick }) {
    const toMidnight = 24 * HOUR - (Date.parse(backend.now()) % (24 * HOUR));
    backend.advance([toMidnight - 1, toMidnight, 5 * HOUR, 30 * HOUR, 75 * HOUR, 220 * HOUR][pick % 6]);
  },
};

const step = fc.record({
  action: fc.constantFrom(
    ...Array(7).fill('purchase'),
    'refund',
    'refund',
    'limit',
    'limit',
    'extra',
    'policy',
    'schoolDefault',
    'exempt',
    'jump',
    'jump',
  ),
  amount: fc.integer({ min: 1, max: 15 }).map((cedis) => cedis * 100),
  period: fc.constantFrom(...PERIODS),
  pick: fc.nat(),
});

test('every verdict and figure agrees with a model that adds up the whole history', async () => {
  const play = async (steps) => {
    const [school, model] = [await backend.school({ wards: 1 }), new NaiveModel()];
    await school.equip(school.ward, model.balance);
    for (const next of steps) {
      await ACTIONS[next.action]({ school, model }, next);
      expect(await school.spendingOf(school.ward)).toMatchObject(model.spending());
    }
    expect((await school.reconcile()).problems).toEqual([]);
  };
  const steps = fc.noBias(fc.array(step, { minLength: 70, maxLength: 80 }));
  await fc.assert(fc.asyncProperty(steps, play), { seed: 31, numRuns: 5, endOnFailure: true });
});
