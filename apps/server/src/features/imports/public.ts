export { runImport } from './run';
export type { Message, Orders } from './thread';
