export * from './11-teamMemberLimits.js';
