import {dayAt, formatDay} from '../../calendar/index.js';
import {activitiesOn} from './activities.js';

const WORDS = {
  shared: 'Shared',
  link_shared: 'Link shared',
  opened: 'Opened online',
  reminded: 'Reminder shared',
};

/**
 * A sent document's history, oldest first: `[{id, order, at, kind, text, detail,
 * note}]`. `ownEvents` are those of its type, such as decisions or payments.
 */
export const timelineOf = (file, record, ownEvents = []) =>
  [
    {
      id: record.id,
      order: record.sentOrder,
      at: record.sentAt,
      kind: 'sent',
      text: `Sent as ${record.number}`,
      detail: record.formerNumber && `${record.formerNumber} had been taken`,
    },
    ...activitiesOn(file, record)
      .filter(({kind}) => WORDS[kind])
      .map(({id, order, createdAt, kind, number}) => ({
        id,
        order,
        at: createdAt,
        kind,
        text: WORDS[kind],
        detail: number === record.number ? null : `As ${number}`,
      })),
    ...ownEvents,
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
