import type {Command} from 'commander';
import {formatTaxId} from '../../../domain/taxId';
import {releaseProducer, restoreProducer} from '../accounts/operator';
import {asOperator} from './operatorDatabase';
import {taxIdArgument} from './options';
import {print} from './output';

async function release(taxId: string, _options: object, command: Command): Promise<void> {
    const {cooperative} = await asOperator(operator => releaseProducer(operator, taxId));
    const text = `${formatTaxId(taxId)} saiu de ${cooperative.name} e pode ser cadastrado por outra cooperativa.`;
    print(command, {taxId, releasedFrom: cooperative.id}, text);
}

async function restore(taxId: string, _options: object, command: Command): Promise<void> {
    const {cooperative} = await asOperator(operator => restoreProducer(operator, taxId));
    print(command, {taxId, restoredTo: cooperative.id}, `${formatTaxId(taxId)} voltou para ${cooperative.name}.`);
}

export function addProducerCommands(program: Command): void {
    const producer = program.command('producer').description('casos especiais do cadastro de produtores');
    producer
        .command('release')
        .description('libera o número de quem mudou de cooperativa (com DATABASE_URL)')
        .argument('<TAXID>', 'CPF ou CNPJ', taxIdArgument)
        .action(release);
    producer
        .command('restore')
        .description('desfaz uma liberação, se outra cooperativa ainda não cadastrou o número (com DATABASE_URL)')
        .argument('<TAXID>', 'CPF ou CNPJ', taxIdArgument)
        .action(restore);
}
