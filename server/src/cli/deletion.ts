import type {Command} from 'commander';
import {formatDate} from '../../../domain/format';
import {formatTaxId} from '../../../domain/taxId';
import type {CooperativeRecord} from '../queries/cooperatives';
import type {PublishedDeletion} from '../routes/coop/deletions';
import {todayIn} from '../time';
import {coopClientFromSettings} from './coopClient';
import {taxIdArgument} from './options';
import {print} from './output';

function describe({id, taxId, name, requestedAt, completedAt}: PublishedDeletion, timeZone: string): string {
    const day = (at: string): string => formatDate(todayIn(timeZone, new Date(at)));
    const rest = completedAt ? `concluída em ${day(completedAt)}` : `${formatTaxId(taxId ?? '')}  ${name}`;
    return `${id}  pedida em ${day(requestedAt)}  ${rest}`;
}

export function addDeletionCommands(program: Command): void {
    const deletion = program.command('deletion').description('pedidos de exclusão de conta');
    deletion
        .command('list')
        .description('lista os pedidos, primeiro os que faltam concluir')
        .action(async (_options: object, command: Command) => {
            const call = coopClientFromSettings();
            const {timeZone} = await call<CooperativeRecord>('GET', '/me');
            const requests = await call<PublishedDeletion[]>('GET', '/deletions');
            const lines = requests.map(request => describe(request, timeZone));
            print(command, requests, lines.join('\n') || 'Nenhum pedido de exclusão.');
        });
    deletion
        .command('complete')
        .description('apaga para sempre a conta, os registros e os arquivos do produtor')
        .argument('<ID>', 'o id mostrado por "deletion list"')
        .action(async (id: string, _options: object, command: Command) => {
            const request = await coopClientFromSettings()('POST', `/deletions/${encodeURIComponent(id)}/complete`);
            print(command, request, 'Conta excluída. As próximas importações vão pular este produtor.');
        });
    deletion
        .command('readmit')
        .description('permite cadastrar de novo um produtor cuja conta foi excluída')
        .argument('<CPF_CNPJ>', 'de quem pediu para voltar', taxIdArgument)
        .action(async (taxId: string, _options: object, command: Command) => {
            const answer = await coopClientFromSettings()('POST', '/readmissions', {taxId});
            const next = 'Importe o cadastro do produtor e gere uma senha com "password reset".';
            print(command, answer, `${formatTaxId(taxId)} pode ser cadastrado de novo. ${next}`);
        });
}
