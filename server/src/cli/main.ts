#!/usr/bin/env node
import {Command, CommanderError} from 'commander';
import {version} from '../../../package.json';
import {addAuditCommand} from './audit';
import {ServerRefusal} from './coopClient';
import {addCooperativeCommands} from './cooperative';
import {addDeletionCommands} from './deletion';
import {addDemoCommand} from './demo';
import {addFiscalCommands} from './fiscal';
import {addImportCommands} from './import';
import {printable} from './output';
import {addPasswordCommands} from './password';
import {inPortuguese} from './portuguese';
import {addProducerCommands} from './producer';
import {addServeCommand} from './serve';

const program = new Command('dairy-account')
    .description('Servidor do aplicativo Conta do Leite, e os comandos da cooperativa (com DAIRY_URL e DAIRY_KEY)')
    .version(version, '--version', 'mostra a versão')
    .option('--json', 'escreve um único valor JSON na saída padrão')
    .helpOption('-h, --help', 'mostra esta ajuda')
    .helpCommand(false)
    .configureHelp({showGlobalOptions: true})
    .configureOutput({
        writeOut: text => process.stdout.write(inPortuguese(text)),
        writeErr: text => process.stderr.write(inPortuguese(text)),
    })
    .exitOverride();

// Each command imports its heavy libraries when it runs, so that the others start quickly.
addDemoCommand(program);
addServeCommand(program);
addCooperativeCommands(program);
addProducerCommands(program);
addImportCommands(program);
addPasswordCommands(program);
addFiscalCommands(program);
addDeletionCommands(program);
addAuditCommand(program);

await program.parseAsync().catch((error: Error) => {
    process.exitCode = error instanceof CommanderError ? error.exitCode : 1;
    if (!(error instanceof CommanderError)) {
        console.error(printable(error.message));
    }
    if (process.exitCode !== 0 && process.argv.includes('--json')) {
        const message = error instanceof CommanderError ? inPortuguese(error.message) : error.message;
        console.log(JSON.stringify(error instanceof ServerRefusal ? error.body : {code: 'failed', message}));
    }
});
