// The extras to tick, and Accept or Decline: plain forms that need no script.
import {markup} from '../../core/documents/index.js';
import {chargedRateOf} from '../../core/money/index.js';
import {
  acceptanceInWords,
  EARLY_START_REQUEST,
  extrasAgreedFor,
  extrasOfferedIn,
} from '../../core/quotes/index.js';
import {runningTotalOf} from './runningTotal.js';

const problemAt = (problem, field) =>
  problem?.field === field &&
  markup`<p class="problem is-body" id="${field}-problem" role="alert">${problem.message}</p>`;

const flagged = (problem, field) =>
  problem?.field === field &&
  markup` aria-invalid="true" aria-describedby="${field}-problem"`;

const extraChoice = ({id, name, price, insteadOf}, at, tickedIds) =>
  markup`<label class="extra"><input type="checkbox" form="accept" name="extra" id="extra-${at}" value="${at}"${
    tickedIds.includes(id) && markup` checked`
  }><span><span class="is-strong">${name}</span>${
    insteadOf && markup`<span class="is-small">${insteadOf}</span>`
  }</span><b class="is-strong">${price}</b></label>`;

const extrasPart = (document, {extraIds}, {total, needsButton}) => {
  const offered = extrasOfferedIn(document);
  return (
    offered.length > 0 &&
    markup`<fieldset class="part" id="extras"><legend class="is-heading">Optional extras</legend><p class="is-body">Tick any that you would like.${
      chargedRateOf(document) > 0 && ' These prices include VAT.'
    }</p>${offered.map((extra, at) => extraChoice(extra, at, extraIds))}${total}${
      needsButton &&
      markup`<button class="button second" form="accept" formaction="#extras" formnovalidate name="choice" value="total">Update the total</button>`
    }</fieldset>`
  );
};

const earlyStartChoice = isTicked =>
  markup`<label class="extra"><input type="checkbox" name="earlyStart" value="yes"${
    isTicked && markup` checked`
  }><span><span class="is-strong">Start sooner (optional)</span><span class="is-small">${EARLY_START_REQUEST}</span></span></label>`;

// A browser that cannot follow the ticks shows the first button, which leads to the total.
const acceptButtons = ({isLive, needsButton, shown}) =>
  markup`${
    isLive &&
    markup`<button class="button main still" name="choice" value="review">Check the total and accept</button>`
  }${
    needsButton &&
    markup`<input type="hidden" name="shown" value="${shown || 0}"><p class="is-small">If your extras change the total, you will see it before anything is agreed.</p>`
  }<button class="button main${isLive && ' live'}" name="choice" value="accept">Accept quote</button>`;

const acceptForm = (document, {by, asksEarlyStart}, problem, running) =>
  markup`<form class="part boxed" id="accept" method="post" action="#answer"><h2 class="is-heading">Ready to go ahead?</h2>${
    problem?.field === 'extraIds'
      ? markup`${problemAt(problem, 'extraIds')}<a class="button small" href="#extras">Change your extras</a>`
      : !running.needsButton && running.total
  }<label class="is-strong" for="name">Your full name</label><input id="name" name="name" value="${by}" required maxlength="200" autocomplete="name"${flagged(problem, 'by')}>${problemAt(problem, 'by')}${document.cancellationNotice && earlyStartChoice(asksEarlyStart)}<p class="is-small">${acceptanceInWords(document)}</p>${acceptButtons(running)}</form>`;

const declineForm = ({reason}, problem) =>
  markup`<details${problem?.field === 'reason' && markup` open`}><summary class="is-body">Not going ahead? Decline</summary><form class="part" method="post" action="#answer"><label class="is-strong" for="reason">Your reason (optional)</label><textarea id="reason" name="reason" rows="3" maxlength="1000"${flagged(problem, 'reason')}>${reason}</textarea>${problemAt(problem, 'reason')}<button class="button second" name="choice" value="decline">Decline quote</button></form></details>`;

/** `{css, extras, decision}`. `answer` and `problem` come from a form that was sent back. */
export const quoteForms = (
  {jobRecords, record, printable: {document}},
  posted,
) => {
  const {
    answer = {
      by: '',
      reason: '',
      extraIds: extrasAgreedFor(jobRecords, record),
    },
    problem,
  } = posted;
  const running = runningTotalOf(document, answer.extraIds);
  return {
    css: running.css,
    extras: extrasPart(document, answer, running),
    decision: markup`<div id="answer">${acceptForm(document, answer, problem, running)}${declineForm(answer, problem)}</div>`,
  };
};

/** Once the quote is accepted: which of its extras were taken. */
export const chosenExtras = ({jobRecords, record, printable: {document}}) => {
  const offered = extrasOfferedIn(document);
  const agreed = extrasAgreedFor(jobRecords, record);
  const rows = offered.map(
    ({id, name, price}) =>
      markup`<p class="extra"><span class="is-body">${name}</span><b class="is-strong">${agreed.includes(id) ? price : 'Not taken'}</b></p>`,
  );
  return (
    offered.length > 0 &&
    markup`<section class="part"><h2 class="is-heading">Optional extras</h2>${rows}</section>`
  );
};
