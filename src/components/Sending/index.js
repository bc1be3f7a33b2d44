// Sending and what follows it, for quotes and invoices alike. `flow` is from `useSendFlow`.
export * from './CustomerLink';
export * from './DocumentFrame';
export * from './RenumberedNotices';
export * from './SendBar';
export * from './SendNotices';
export * from './SendSheet';
export * from './Timeline';
export * from './sharingItems';
