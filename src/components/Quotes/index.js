export * from './FollowUpSection';
export * from './QuoteRow';
export * from './QuotesSection';
