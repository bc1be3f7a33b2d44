import {dayAt, formatDay} from '../calendar/index.js';
import {activitiesOn} from './activities.js';
import {sentFamilyOf} from './revisions.js';

const WORDS = {
  shared: 'Shared',
  link_shared: 'Link shared',
  opened: 'Opened online',
  reminded: 'Reminder shared',
};

export const sendEntry = ({id, sentOrder, sentAt}, kind, text) => ({
  id,
  order: sentOrder,
  at: sentAt,
  kind,
  text,
});

export const recordEntry = ({id, order, createdAt}, kind, text) => ({
  id,
  order,
  at: createdAt,
  kind,
  text,
});

export const revisionEntries = (documents, record) =>
  sentFamilyOf(documents, record)
    .filter(({sentOrder}) => sentOrder > record.sentOrder)
    .map(later => sendEntry(later, 'revised', `Revised as ${later.number}`));

/**
 * A sent document's history, oldest first: `[{id, order, at, kind, text, detail,
 * note}]`. `ownEntries` are those of its type, such as decisions or payments.
 */
export const timelineOf = (jobRecords, record, ownEntries = []) =>
  [
    {
      ...sendEntry(record, 'sent', `Sent as ${record.number}`),
      detail: record.formerNumber && `${record.formerNumber} had been taken`,
    },
    ...activitiesOn(jobRecords, record)
      .filter(({kind}) => WORDS[kind])
      .map(activity => ({
        ...recordEntry(activity, activity.kind, WORDS[activity.kind]),
        detail:
          activity.number === record.number ? null : `As ${activity.number}`,
      })),
    ...ownEntries,
  ].sort((a, b) => a.order - b.order);

/** "3 Nov 2026, 14:05", on the business's clock. */
export const formatMoment = (instant, timeZone) => {
  const time = new Date(instant).toLocaleTimeString('en-GB', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
  });
  return `${formatDay(dayAt(instant, timeZone))}, ${time}`;
};
