import {userInfo} from 'node:os';
import {InvalidArgumentError, Option} from 'commander';
import {isValidTaxId, normalizeTaxId} from '../../../domain/taxId';

export function portOption(): Option {
    return new Option('--port <N>', 'porta; 0 escolhe uma livre')
        .env('PORT')
        .default(3000)
        .argParser(text => {
            if (!/^\d+$/.test(text) || Number(text) > 65_535) {
                throw new InvalidArgumentError('Use um número de 0 a 65535.');
            }
            return Number(text);
        });
}

export function taxIdArgument(text: string): string {
    if (!isValidTaxId(text)) {
        throw new Error(`CPF ou CNPJ inválido: ${text}`);
    }
    return normalizeTaxId(text);
}

export function requiredSetting(name: string, meaning: string): string {
    const value = process.env[name]?.trim();
    if (!value) {
        throw new Error(`Defina a variável ${name} com ${meaning}.`);
    }
    return value;
}

/** Who the audit log names. */
export function actorName(): string {
    try {
        return process.env.DAIRY_ACTOR || userInfo().username;
    } catch {
        // A container can run as a user that has no name.
        return 'cli';
    }
}
