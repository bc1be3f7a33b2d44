// Random histories of slips and corrections, against a ledger that is kept here in whole pennies.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';

import {
  activeFinalOf,
  excessOn,
  finalInvoiceFields,
  hasMoreToBill,
  invoiceTotalRows,
  isBilledOver,
  jobAccountOf,
} from '../../core/billing/index.js';
import {oneLine, openBilledJob} from '../../core/billing/testing/billedJob.js';
import {documentHtml} from '../../core/documents/index.js';
import {isSent} from '../../core/records/index.js';
import {documentOf, messageFor} from '../../core/sending/index.js';
import {invoiceBanner} from '../../server/customerPage/invoiceBanner.js';

const pennies = amount => Math.round(amount * 100) + 0;
const total = amounts => [...amounts].reduce((sum, each) => sum + each, 0);
const pick = (all, at) => [...all][at % [...all].length];
const familyOf = ({id, revisionOf}) => revisionOf ?? id;

/** What was agreed. It is told of each step, and never reads the job. */
const openLedger = vatRate => {
  const [quotes, variations, differences, reductions] = [1, 2, 3, 4].map(
    () => new Map(),
  );
  const work = () =>
    total(
      [quotes, variations, differences].flatMap(each => [...each.values()]),
    );
  const reduced = name =>
    total([...reductions.values()].map(note => pennies(note[name])));
  return {
    ...{quotes, changes: variations, differences, reductions, work, reduced},
    net: () => work() - reduced('subtotal'),
    gross: () =>
      work() + Math.floor((work() * vatRate + 50) / 100) - reduced('total'),
  };
};

const latestOf = job =>
  job
    .jobRecords()
    .invoices.filter(each => isSent(each) && job.status(each) !== 'replaced');
const openInvoicesOf = job =>
  latestOf(job).filter(
    each => each.kind !== 'credit' && job.status(each) !== 'credited',
  );
const signedSum = (job, name) =>
  total(
    latestOf(job).map(
      each => (each.kind === 'credit' ? -1 : 1) * pennies(each[name]),
    ),
  );

const trySend = (job, id) => !job.refusalOf(id) && job.send(id);
const slipLine = amount => ({id: 'slip', unitPrice: amount / 100});

const onInvoice = act => (job, ledger, step) => {
  const invoice = pick(openInvoicesOf(job), step.at);
  return invoice && act(job, ledger, invoice, step);
};
const agree = (job, ledger, amount) =>
  ledger.changes.set(job.variation(amount / 100), amount);
const cancel = (job, ledger, invoice) => {
  const note = trySend(job, job.drafts.cancellation(invoice));
  ledger.differences.delete(note && familyOf(invoice));
  return note;
};
const billFinal = (job, ledger, slip) => {
  const {lines} = finalInvoiceFields(job.jobRecords());
  const id = job.drafts.final({lines: [...lines, slipLine(slip)]});
  const asked = job.ledger.queriesOn('invoice', job.get(id));
  assert.equal(
    asked.some(title => /than was agreed/.test(title)),
    slip !== 0,
  );
  const sent = hasMoreToBill(job.jobRecords()) && trySend(job, id);
  return sent && ledger.differences.set(sent.id, slip) && sent;
};

// Each gives the document that it sent, if any.
const ACTIONS = {
  extra: (job, ledger, {amount}) => agree(job, ledger, amount),
  omission: (job, ledger, {amount}) => agree(job, ledger, -amount),
  takeBack: (job, {changes: variations}, {at}) => {
    const variation = pick(variations.keys(), at);
    return variations.delete(variation) && job.undo(variation);
  },
  moreWork: (job, {quotes}, {amount}) =>
    quotes.set(job.accept({lines: oneLine(amount / 100)}).id, amount),
  early: (job, ledger, {at}) => trySend(job, job.drafts.early(at + 1)),
  final: (job, ledger) => billFinal(job, ledger, 0),
  mistypedFinal: (job, ledger, {amount, at}) =>
    billFinal(job, ledger, at % 2 ? amount : -amount),
  cancel: onInvoice(cancel),
  lowerThePrice: onInvoice((job, {reductions}, invoice, {amount}) => {
    const note = trySend(
      job,
      job.drafts.credit(invoice, amount / 100, {basis: 'gross'}),
    );
    return note && reductions.set(note.id, note) && note;
  }),
  withdrawReduction: (job, {reductions}, {at}) => {
    const note = pick(reductions.values(), at);
    return (
      reductions.delete(note?.id) &&
      job.revision(note, {portion: {basis: 'net', value: 0}})
    );
  },
  reviseWording: onInvoice((job, ledger, invoice) =>
    trySend(job, job.drafts.revision(invoice, {customerReference: 'PO 1'})),
  ),
  reviseAmount: onInvoice((job, {differences}, invoice, {amount, at}) => {
    const slip = at % 2 ? amount : 0;
    const sent =
      differences.has(familyOf(invoice)) &&
      trySend(job, job.drafts.revision(invoice, {lines: [slipLine(slip)]}));
    return sent && differences.set(familyOf(invoice), slip) && sent;
  }),
  creditOne: (job, {changes: variations}, {at}) => {
    const variation = pick(variations.keys(), at);
    return (
      variation &&
      excessOn(job.jobRecords(), variation.id).subtotal > 0 &&
      trySend(job, job.drafts.excess(variation))
    );
  },
  creditTheDifference: job =>
    isBilledOver(job.jobRecords()) && trySend(job, job.drafts.excess()),
  pay: onInvoice((job, ledger, invoice, {amount}) =>
    job.pay(invoice, amount / 100),
  ),
};

const histories = fc.record({
  quoted: fc.integer({min: 300000, max: 900000}),
  vatRate: fc.constantFrom(0, 5, 20),
  steps: fc.array(
    fc.record({
      action: fc.constantFrom(
        ...Object.keys(ACTIONS),
        'omission',
        'mistypedFinal',
      ),
      amount: fc.integer({min: 1, max: 15000}),
      at: fc.nat(59),
    }),
    {minLength: 4, maxLength: 16, size: 'max'},
  ),
});

const play = ({quoted, vatRate, steps}, check) => {
  const job = openBilledJob({business: {vatRate}});
  const ledger = openLedger(vatRate);
  ledger.quotes.set(job.accept({lines: oneLine(quoted / 100)}).id, quoted);
  for (const step of steps) {
    const made = ACTIONS[step.action](job, ledger, step);
    check?.(job, ledger, made?.frozen && made);
  }
  return {job, ledger};
};

const forAll = (check, numRuns) =>
  fc.assert(fc.property(histories, check), {numRuns, seed: 19});

test('the price is always the quotes plus the changes less the reductions, and following the app bills just that', () => {
  forAll(history => {
    const {job, ledger} = play(history, (now, agreed) => {
      const {price, billed} = jobAccountOf(now.jobRecords());
      assert.deepEqual(
        [price.subtotal, price.total, billed.total].map(pennies),
        [agreed.net(), agreed.gross(), signedSum(now, 'total')],
      );
    });
    while (isBilledOver(job.jobRecords())) {
      job.excess();
    }
    billFinal(job, ledger, 0);
    assert.deepEqual(
      [signedSum(job, 'subtotal'), signedSum(job, 'total')],
      [ledger.net(), ledger.gross()],
    );
  }, 150);
});

test('cancelling every invoice and billing again gives what billing once would', () => {
  forAll(history => {
    const {job, ledger} = play(history);
    openInvoicesOf(job).forEach(invoice => cancel(job, ledger, invoice));
    const again = job.final();

    const fresh = openBilledJob({business: {vatRate: history.vatRate}});
    ledger.quotes.forEach(net => fresh.accept({lines: oneLine(net / 100)}));
    [...ledger.changes.values(), ...ledger.differences.values()]
      .filter(Boolean)
      .forEach(net => fresh.variation(net / 100));
    assert.equal(
      pennies(again.total),
      pennies(fresh.final().total) - ledger.reduced('total'),
    );
  }, 80);
});

test('a revision of the last invoice bills each change once, whichever were credited', () => {
  forAll(history => {
    const steps = history.steps.filter(({action}) =>
      /extra|omission|takeBack|credit|Wording/.test(action),
    );
    const {job, ledger} = play({
      ...history,
      steps: [{action: 'early', at: 9}, {action: 'final'}, ...steps],
    });
    job.revision(activeFinalOf(job.jobRecords()));
    assert.equal(signedSum(job, 'subtotal'), ledger.net());
  }, 80);
});

test('the screen, the message, the page and the PDF give one total', () => {
  const amountAfter = (words, text) =>
    pennies(
      Number(
        new RegExp(`${words}\\s*£([\\d,]+\\.\\d\\d)`)
          .exec(text.replace(/<[^>]+>/g, ' '))[1]
          .replace(/,/g, ''),
      ),
    );
  forAll(history => {
    play(history, (job, ledger, sent) => {
      if (!sent) {
        return;
      }
      const {recordIndex, today} = job.ledger;
      const jobRecords = job.jobRecords();
      const printable = job.printable(sent);
      const row = invoiceTotalRows(
        documentOf(recordIndex, 'invoice', sent, today),
        jobRecords,
      ).at(-1);
      const {message} = messageFor(recordIndex, 'invoice', sent.id, today);
      assert.deepEqual(
        [
          pennies(row.amount),
          amountAfter('(?:comes to|, for)', message),
          ...['screen', 'print'].map(medium =>
            amountAfter(row.label, documentHtml(printable, {medium})),
          ),
        ],
        Array(4).fill(pennies(sent.total)),
      );
      if (job.outstanding(sent) > 0) {
        const banner = String(
          invoiceBanner({
            jobRecords,
            record: {...sent, link: 'http://localhost/d/x'},
            today,
          }),
        );
        const asked = / is left to pay/.test(message)
          ? '(?:paid|credited),'
          : 'comes to';
        assert.deepEqual(
          [amountAfter('', banner), amountAfter(asked, message)],
          Array(2).fill(pennies(job.outstanding(sent))),
        );
      }
    });
  }, 25);
});
