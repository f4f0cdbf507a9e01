import type {Command} from 'commander';

export function addFiscalCommands(_program: Command): void {}
