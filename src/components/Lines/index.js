export * from './LinesEditor';
export * from './RoomCards';
export * from './RemeasureNotice';
