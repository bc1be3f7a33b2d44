import assert from 'node:assert/strict';
import {test} from 'node:test';

import {draftBathroom} from '../documents/testing/bathroom.js';
import {
  activityEdit,
  formatMoment,
  renumberedIn,
  sharingOf,
} from '../quotes/index.js';
import {sentQuote} from '../quotes/testing/sentQuote.js';
import {
  finishedMessage,
  messageFor,
  templateProblem,
  withFiguresOf,
} from './messages.js';

const LINK = 'https://quotes.example.com/d/token';

test("a message is filled from the business's wording, and names stay as typed", () => {
  const {ledger, quoteId} = draftBathroom({
    business: {quoteMessage: 'Hi { Customer }: {number}, {total}, {date}. {x}'},
    customer: {name: '{total} $& Sons'},
  });
  const {message, subject} = messageFor(
    ledger.recordIndex,
    'quote',
    quoteId,
    ledger.today,
  );
  assert.equal(
    message,
    'Hi {total} $& Sons: Q-0001, £2,286.62, 31 October 2026. {x}',
  );
  assert.equal(subject, 'Quote Q-0001 from Fern Tiling');
  assert.equal(templateProblem('Hi {Customer}'), null);
  assert.match(templateProblem('Hi {name}'), /^\{name\} cannot be filled in/);
});

test('a message leaves with the number that was given, and a link only if it is public', () => {
  const {ledger, jobRecords, quote} = sentQuote();
  const leaving = linkIsPublic =>
    finishedMessage(
      jobRecords(),
      {...quote(), number: 'Q-0002', link: LINK, linkIsPublic},
      withFiguresOf(
        {number: 'Q-0002'},
        {message: 'Here is Q-0001. ', number: 'Q-0001'},
      ),
      ledger.today,
    );
  assert.equal(leaving(false), 'Here is Q-0002.');
  assert.equal(
    leaving(true),
    `Here is Q-0002.\n\nSee it and give your answer here: ${LINK}`,
  );
});

test('a copy of an accepted quote gives the agreed price, and asks for no answer', () => {
  const {ledger, jobRecords, quote, quoteId, decide} = sentQuote();
  decide('accepted', {extraIds: ['heating', 'marble']});
  const {message} = messageFor(
    ledger.recordIndex,
    'quote',
    quoteId,
    ledger.today,
  );
  assert.match(
    finishedMessage(
      jobRecords(),
      {...quote(), link: LINK, linkIsPublic: true},
      message,
      ledger.today,
    ),
    /have accepted\. It comes to £2,754\.62\.\n.*See it online: https/s,
  );
});

const renumbered = () => {
  const {ledger, jobId, quoteId} = draftBathroom();
  const first = ledger.add('quote', {jobId, lines: [{id: 'a', unitPrice: 9}]});
  ledger.send('quote', first);
  ledger.trySend(
    {type: 'quote', recordId: quoteId, number: 'Q-0001'},
    {link: LINK, linkIsPublic: true},
  );
  const quote = ledger.get('quote', quoteId);
  return {
    ledger,
    sharing: () => sharingOf(ledger.jobRecords(jobId), quote),
    note: (kind, {number = quote.number, withLink} = {}) =>
      ledger.commit(
        [activityEdit({...quote, number}, kind, ledger.newId(), withLink)],
        {role: kind === 'opened' ? 'server' : 'owner'},
      ),
  };
};

test('a taken number is pointed out until the corrected copy is shared, or it is dismissed', () => {
  for (const ending of ['shared', 'renumbering_seen']) {
    const {ledger, note} = renumbered();
    note('shared', {number: 'Q-0001'});
    note('opened');
    assert.equal(renumberedIn(ledger.recordIndex)[0].record.number, 'Q-0002');
    note(ending);
    assert.deepEqual(renumberedIn(ledger.recordIndex), []);
  }
});

test('dismissing a taken number leaves a copy that was shared counted as shared', () => {
  const {note, sharing} = renumbered();
  note('shared', {number: 'Q-0001'});
  note('renumbering_seen');
  assert.equal(sharing().isShared, true);
});

test('the link is offered until it has gone to the customer', () => {
  const {note, sharing} = renumbered();
  note('shared');
  assert.equal(sharing().lacksLink, true);
  note('link_shared', {withLink: true});
  assert.equal(sharing().lacksLink, false);
});

test("a moment is shown on the business's clock", () => {
  const instant = '2026-06-30T23:30:00.000Z';
  assert.equal(formatMoment(instant, 'Europe/London'), '1 Jul 2026, 00:30');
  assert.equal(
    formatMoment(instant, 'America/Los_Angeles'),
    '30 Jun 2026, 16:30',
  );
});
