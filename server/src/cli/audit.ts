import type {Command} from 'commander';
import {formatTaxId} from '../../../domain/taxId';
import type {PublishedAuditEntry} from '../routes/coop/audit';
import {coopClientFromSettings} from './coopClient';
import {print} from './output';

function describe({at, actor, action, taxIds, detail}: PublishedAuditEntry): string {
    const facts = JSON.stringify({...detail, producerIds: undefined});
    return [at, actor, action, ...taxIds.map(formatTaxId), facts === '{}' ? '' : facts].join('  ').trim();
}

export function addAuditCommand(program: Command): void {
    program
        .command('audit')
        .description('mostra quem carregou, redefiniu, autorizou ou excluiu o quê')
        .option('--limit <N>', 'quantos registros, do mais novo ao mais antigo', '100')
        .action(async (query: {limit: string}, command: Command) => {
            const entries = await coopClientFromSettings()<PublishedAuditEntry[]>(
                'GET',
                `/audit?${new URLSearchParams(query)}`,
            );
            print(command, entries, entries.map(describe).join('\n'));
        });
}
