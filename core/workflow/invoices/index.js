export * from './invoiceStatus.js';
