export * from './InvoiceRow';
export * from './InvoicesSection';
