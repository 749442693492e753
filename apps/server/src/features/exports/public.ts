export { type Cell, toCsv } from './csv';
export { exportsOf } from './feature';
