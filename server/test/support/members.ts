import {generateCpf} from '@brazilian-utils/brazilian-utils';

/** Registers a producer with no records and no password, and gives their taxpayer number. */
export async function register(
    server,
    cooperative,
    {taxId = generateCpf(), name = 'Produtor de Teste', fiscalModule = false} = {},
) {
    await server.db.query(
        'insert into producers (cooperative_id, tax_id, name, fiscal_module) values ($1, $2, $3, $4)',
        [cooperative.id, taxId, name, fiscalModule],
    );
    return taxId;
}
