// Converts 0.1.0's quotes, invoices and combinations to today's form, and drops its
// take-off records. A queued edit is replayed by 0.1.0's rules, and the difference that it
// makes is queued in today's form.
import {differenceOf} from '../../pricing/draftChanges.js';
import {byId} from '../../pricing/parts.js';
import {productsById} from '../../pricing/priceList.js';
import {RECORD_TYPES} from '../../records/types/index.js';
import {listsOf, oldFormOf, withTypedCoverage} from './draftLists.js';
import {mergeLines, VERBS} from './oldLines/mergeLines.js';

const isDocument = type => type === 'quote' || type === 'invoice';

/** Whether a change or a record is a take-off, or has a patch that only 0.1.0's rules can read. */
export const isOldPricing = ({type, fields}) =>
  type === 'takeOff' ||
  (isDocument(type) &&
    Array.isArray(fields?.lines) &&
    fields.lines.some(patch =>
      VERBS.some(verb => patch?.[verb] !== undefined),
    ));

const byOrder = (a, b) => a.order - b.order || (a.id < b.id ? -1 : 1);

/** Tracks the areas, take-offs and price list that drafts depend on, as the queue is replayed. */
const openJobs = records => {
  const groups = new Map();
  const homes = new Map();
  let products = null;
  const groupOf = name =>
    groups.get(name) ?? groups.set(name, new Map()).get(name);
  const all = name =>
    [...groupOf(name).values()].filter(x => !x.isRemoved).sort(byOrder);
  const write = (type, id, fields) => {
    if (!['area', 'takeOff', 'material', 'labourRate'].includes(type)) {
      return;
    }
    const home = homes.get(`${type} ${id}`) ?? `${type} ${fields.jobId ?? ''}`;
    homes.set(`${type} ${id}`, home);
    const rules = RECORD_TYPES[type];
    const before = groupOf(home).get(id);
    const record = {
      ...rules?.defaults,
      order: Infinity,
      ...before,
      ...fields,
      id,
    };
    groupOf(home).set(id, rules?.normalise?.(record, before) ?? record);
    products = fields.jobId || before?.jobId ? products : null;
  };
  records.forEach(({type, id, fields, removed}) =>
    write(type, id, {...fields, isRemoved: removed}),
  );
  const listed = () =>
    (products ??= productsById(all('material '), all('labourRate ')));
  return {
    write,
    products: listed,
    basisOf: jobId => ({areas: all(`area ${jobId}`), products: listed()}),
    takeOffsOf: jobId => all(`takeOff ${jobId}`),
  };
};

const listsFor = (jobs, type, {jobId, lines, pulledTakeOffs = [], number}) => {
  const takeOffs =
    type === 'quote' ? [...pulledTakeOffs, ...jobs.takeOffsOf(jobId)] : [];
  const {choices, parts, ...lists} = listsOf(
    lines,
    takeOffs,
    jobs.basisOf(jobId),
    {isDraft: !number},
  );
  return type === 'quote' ? {...lists, choices, parts} : lists;
};

export const withDraftLists = records => {
  const jobs = openJobs(records);
  const upgraded = ({type, fields}) => {
    if (type === 'combination') {
      return withTypedCoverage(fields, jobs.products());
    }
    if (!isDocument(type) || fields.overrides) {
      return fields;
    }
    // A sent document's lines must not change, since the customer has them.
    const frozen = fields.number && {lines: fields.lines};
    return {...fields, ...listsFor(jobs, type, fields), ...frozen};
  };
  return records
    .filter(({type}) => type !== 'takeOff')
    .map(record => ({...record, fields: upgraded(record)}));
};

const patchesBetween = (before, after) => {
  const lists = Object.entries(after).map(([name, items]) => {
    const [was, is] = [byId(before[name] ?? []), byId(items)];
    const patches = [
      ...[...was.keys()]
        .filter(id => !is.has(id))
        .map(id => ({id, remove: true})),
      ...items
        .map(item => differenceOf(was.get(item.id) ?? {}, item))
        .filter(patch => Object.keys(patch).length > 1),
    ];
    return [name, patches];
  });
  return Object.fromEntries(lists.filter(([, patches]) => patches.length > 0));
};

/** Takes a device's records from before `withDraftLists`, and gives its queue in today's form. */
export const queueWithDraftLists = (records, queue) => {
  const jobs = openJobs(records);
  const queued = new Set(queue.map(({body}) => body.recordId));
  // For each document: its `lines` as 0.1.0 would have them, and its `lists` as last queued.
  const documents = new Map();
  const open = (type, id, fields) => {
    const {jobId, lines = [], number} = fields;
    const pulled = fields.overrides && oldFormOf(fields, jobs.basisOf(jobId));
    const document = {
      type,
      jobId,
      number,
      lines: pulled?.lines ?? lines,
      pulledTakeOffs: pulled?.takeOffs,
    };
    const lists = listsFor(jobs, type, document);
    if (pulled && lists.choices) {
      lists.choices = lists.choices.filter(x => byId(fields.choices).has(x.id));
    }
    documents.set(id, {
      ...document,
      lists,
      isClosed: Boolean(pulled || number),
    });
  };
  records
    .filter(
      ({type, id, fields}) =>
        isDocument(type) && (!fields.number || queued.has(id)),
    )
    .forEach(({type, id, fields}) => open(type, id, fields));

  const patchesFor = id => {
    const document = documents.get(id);
    const before = document.lists;
    document.lists = listsFor(jobs, document.type, document);
    return patchesBetween(before, document.lists);
  };
  // A queued remeasure or price list edit can also change the overrides that a draft needs,
  // so queue an extra change for them.
  const catchingUp = ({position, at, body}, id) => {
    const fields = patchesFor(id);
    const {type} = documents.get(id);
    const change = {
      id: `${body.id}.${id}`.slice(-100),
      type,
      recordId: id,
      fields,
    };
    return Object.keys(fields).length > 0
      ? [{kind: 'change', position, at, body: change}]
      : [];
  };

  const upgraded = entry => {
    const {kind, position, body} = entry;
    const {type, recordId: id, fields, remove} = body;
    if (kind === 'send') {
      if (!documents.has(id)) {
        return entry;
      }
      const caughtUp = catchingUp({...entry, position: position - 0.5}, id);
      const document = Object.assign(documents.get(id), {isClosed: true});
      return [
        ...caughtUp,
        {...entry, body: {...body, draft: {...body.draft, ...document.lists}}},
      ];
    }
    jobs.write(type, id, {...fields, isRemoved: remove});
    if (type === 'takeOff') {
      return [];
    }
    if (type === 'combination' && fields) {
      return {
        ...entry,
        body: {...body, fields: withTypedCoverage(fields, jobs.products())},
      };
    }
    if (isDocument(type) && fields?.jobId && !documents.has(id)) {
      documents.set(id, {type, jobId: fields.jobId, lines: [], lists: {}});
    }
    documents.forEach((document, documentId) => {
      document.isClosed ||= remove && [documentId, document.jobId].includes(id);
    });
    if (!isDocument(type) || !fields?.lines || !documents.has(id)) {
      return entry;
    }
    const document = documents.get(id);
    document.lines = mergeLines(document.lines, fields.lines);
    const {lines, choices, parts, overrides, ...others} = fields;
    return {...entry, body: {...body, fields: {...others, ...patchesFor(id)}}};
  };

  const entries = queue.flatMap(upgraded);
  const last = queue.at(-1);
  const stillOpen = [...documents].filter(([, x]) => last && !x.isClosed);
  return [
    ...entries,
    ...stillOpen.flatMap(([id]) =>
      catchingUp({...last, position: last.position + 0.5}, id),
    ),
  ];
};
