// Any run of changes, invoices, revisions, credits, payments and reversals adds up.
// The expected sums are worked out here in whole pennies, from the printed rows.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';

import {linesFrom} from '../documents/testing/bathroom.js';
import {nextStepOf} from '../jobs/index.js';
import {activeEvents, isSent} from '../records/index.js';
import {balancesOf} from './balances.js';
import {jobAccountOf} from './jobAccount.js';
import {balanceRowsOf, jobTotalRowsOf} from './summaries.js';
import {oneLine, openBilledJob} from './testing/billedJob.js';
import {splashbackLines} from './testing/splashback.js';

const pennies = amount => Math.round(amount * 100);
const sum = (all, valueOf) =>
  all.reduce((total, each) => total + pennies(valueOf(each)), 0);

const pick = (all, at) => all[at % all.length];
const sentOn = job => job.jobRecords().invoices.filter(isSent);
const withBill = action => (job, step) => {
  const invoice = pick(
    sentOn(job).filter(({kind}) => kind !== 'credit'),
    step.at,
  );
  return invoice && action(job, invoice, step);
};
const undoing =
  collection =>
  (job, {at}) => {
    const event = pick(activeEvents(job.jobRecords(), collection), at);
    return event && job.undo(event);
  };

// One that gives an id has made a draft, which is sent unless it is refused.
const ACTIONS = {
  extra: (job, {amount}) => job.variation(amount),
  omission: (job, {amount}) => job.variation(-Math.ceil(amount) / 4),
  takeBack: undoing('variations'),
  early: (job, {amount, basis}) =>
    job.drafts.early(basis === 'percent' ? amount % 60 : amount, basis),
  final: job => job.drafts.final(),
  revise: (job, {at, amount}) => {
    const sent = pick(sentOn(job), at);
    const changed =
      sent?.kind === 'final'
        ? {lines: [{id: 'more', unitPrice: amount}]}
        : {portion: {basis: 'net', value: at % 4 ? amount : 0}};
    return sent && job.drafts.revision(sent, changed);
  },
  credit: withBill((job, invoice, {amount, basis, at}) =>
    job.drafts.credit(invoice, basis === 'percent' ? amount % 100 : amount, {
      basis,
      lowersPrice: at % 2 === 0,
    }),
  ),
  cancel: withBill((job, invoice) => job.drafts.cancellation(invoice)),
  pay: withBill((job, invoice, {amount, at}) =>
    job.pay(invoice, amount, {isRefund: at % 7 === 0}),
  ),
  markPaid: withBill(
    (job, invoice) =>
      job.outstanding(invoice) > 0 &&
      job.pay(invoice, job.outstanding(invoice)),
  ),
  reverse: undoing('payments'),
};

const amounts = fc.integer({min: 1, max: 40000}).map(each => each / 100);
const runs = fc.record({
  price: amounts,
  vatRate: fc.constantFrom(0, 5, 20),
  customer: fc.record({
    isContractor: fc.boolean(),
    cisRate: fc.constantFrom(0, 20, 30),
    reverseCharge: fc.boolean(),
  }),
  steps: fc.array(
    fc.record({
      action: fc.constantFrom(...Object.keys(ACTIONS), 'early', 'final'),
      amount: amounts,
      basis: fc.constantFrom('percent', 'net', 'gross'),
      at: fc.nat(50),
      // How many steps a send waits on a phone with no signal.
      delay: fc.nat(3),
    }),
    {minLength: 4, maxLength: 20, size: 'max'},
  ),
});

const play = ({price, vatRate, customer, steps}, check) => {
  const lines = [...splashbackLines(), {...oneLine(price)[0], id: 'own'}];
  const job = openBilledJob({business: {vatRate}, customer, quote: {lines}});
  const queued = [];
  steps.forEach((step, at) => {
    const draftId = ACTIONS[step.action](job, step);
    if (typeof draftId === 'string' && !job.refusalOf(draftId)) {
      queued.push({sync: job.sendOffline(draftId), at: at + step.delay});
    }
    queued.filter(each => each.at === at).forEach(({sync}) => sync());
    check(job);
  });
};

const printedRow = (job, invoice, label) =>
  job.printable(invoice).totalRows.find(row => label.test(row.label))?.amount ??
  0;

// A credit note on a duplicate is left out with it.
const countedOn = job => {
  const current = sentOn(job).filter(each => job.status(each) !== 'replaced');
  const familyOf = ({id, revisionOf}) => revisionOf ?? id;
  const doubles = current
    .filter(each => job.status(each) === 'double')
    .map(familyOf);
  return current.filter(
    each =>
      !doubles.includes(familyOf(each)) &&
      !(each.invoiceId && doubles.includes(familyOf(job.get(each.invoiceId)))),
  );
};
const signed = valueOf => each =>
  (each.kind === 'credit' ? -1 : 1) * valueOf(each);

const assertAddsUp = rows => {
  const {label, amount} = rows.at(-1);
  assert.equal(
    sum(rows.slice(0, -1), row => row.amount),
    pennies(label === 'In credit' ? -amount : amount) + 0,
  );
};

test('billed less credited less withheld less paid is what Home says is owed', () => {
  const check = job => {
    const counted = countedOn(job);
    const billed = sum(
      counted,
      signed(each => each.total),
    );
    const withheld = sum(
      counted,
      signed(each => -printedRow(job, each, /^CIS/)),
    );
    const paid = sum(
      activeEvents(job.jobRecords(), 'payments'),
      ({amount, isRefund}) => (isRefund ? -amount : amount),
    );
    const {owed, credit} = job.takings();
    const [owes, held] = [owed, credit].map(({sums}) =>
      sum(sums, each => each.amount),
    );
    assert.equal(owes - held, billed - withheld - paid);
    assert.ok(
      owes === 0 || held === 0,
      'Credit is used before anything is owed.',
    );

    [
      jobTotalRowsOf(job.jobRecords()),
      ...balancesOf(job.jobRecords()).map(balanceRowsOf),
    ]
      .filter(Boolean)
      .forEach(assertAddsUp);
    assert.ok(nextStepOf(job.jobRecords(), job.ledger.today).hint);
  };
  fc.assert(
    fc.property(runs, run => play(run, check)),
    {numRuns: 150, seed: 6},
  );
});

test('a job’s CIS ends the same whether its changes are billed at once, by revision or by further papers', () => {
  const variations = fc.array(
    fc.record({
      price: fc.integer({min: 100, max: 20000}),
      costPercent: fc.integer({min: 0, max: 100}),
      sign: fc.constantFrom(1, -1),
    }),
    {minLength: 1, maxLength: 4},
  );
  const check = (cisRate, deposit, typedOver, agreed) => {
    const costOf = ({price, costPercent}) =>
      Math.floor((price * costPercent) / 100);
    const net = sum(agreed, ({sign, price}) => (sign * price) / 100) + 500000;
    const cost =
      sum(agreed, each => (each.sign * costOf(each)) / 100) +
      200000 +
      pennies(typedOver);
    const agree = (job, each) =>
      job.variation((each.sign * each.price) / 100, {
        materialsCost: costOf(each) / 100,
      });
    const billFinal = job => {
      const id = job.drafts.final();
      if (typedOver > 0) {
        const {materials} = job.printable({id}).document;
        const materialsCost = (pennies(materials) + pennies(typedOver)) / 100;
        job.ledger.change('invoice', id, {materialsCost});
      }
      return job.send(id);
    };
    const revise = job => job.revision(sentOn(job).at(-1));
    const squareUp = (job, {sign}) => (sign > 0 ? job.final() : job.excess());
    const afterwards = step => job => {
      billFinal(job);
      agreed.forEach(each => {
        agree(job, each);
        step(job, each);
      });
    };
    const routes = [
      job => {
        agreed.forEach(each => agree(job, each));
        billFinal(job);
      },
      afterwards(revise),
      afterwards(squareUp),
    ];
    for (const route of routes) {
      const job = openBilledJob({
        customer: {isContractor: true, cisRate},
        quote: {
          lines: linesFrom([
            ['Laying', 1, 'each', 2500],
            ['Tiles', 1, 'each', 2500, {category: 'material', cost: 2000}],
          ]),
        },
      });
      if (deposit > 0) {
        job.early(deposit);
      }
      route(job);
      const counted = countedOn(job);
      const total = name =>
        sum(
          counted,
          signed(({frozen}) => frozen[name]),
        );
      assert.deepEqual([total('subtotal'), total('materials')], [net, cost]);
      // Each paper rounds its own CIS, by half a penny at most.
      const drift = total('withheld') - ((net - cost) * cisRate) / 100;
      assert.ok(Math.abs(drift) <= counted.length / 2);
    }
  };
  fc.assert(
    fc.property(
      fc.constantFrom(20, 30),
      fc.nat(40),
      fc.oneof(fc.constant(0), amounts),
      variations,
      check,
    ),
    {numRuns: 60, seed: 6},
  );
});

test('whatever rates a job is billed at, each invoice’s VAT is its own rate of its own net', () => {
  const rates = fc.constantFrom(0, 5, 20);
  const stages = fc.array(fc.tuple(fc.integer({min: 1, max: 30}), rates), {
    minLength: 1,
    maxLength: 3,
  });
  const check = (price, early, lastRate) => {
    const job = openBilledJob({quote: {lines: oneLine(price + 100)}});
    const sent = early.map(([percent, vatRate]) => {
      const id = job.drafts.early(percent);
      job.ledger.change('invoice', id, {vatRate});
      return job.send(id);
    });
    sent.push(job.final({vatRate: lastRate}));
    for (const {subtotal, vat, vatRate} of sent) {
      // The last takes up the others' rounding, of half a penny each at most.
      const drift = pennies(vat) - (pennies(subtotal) * vatRate) / 100;
      assert.ok(Math.abs(drift) <= sent.length / 2);
    }
    const {price: whole, unbilled} = jobAccountOf(job.jobRecords());
    assert.equal(unbilled.total, 0);
    assert.equal(
      pennies(whole.total),
      sum(sent, each => each.total),
    );
  };
  fc.assert(fc.property(amounts, stages, rates, check), {
    numRuns: 100,
    seed: 6,
  });
});
