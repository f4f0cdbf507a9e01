import {plain} from './sheets';

/** Each of our words, and what reports write for it. */
const SPELLINGS = new Map(
    Object.entries({
        data: 'dt',
        hora: 'horario hr',
        liquido: 'liq',
        litros: 'lts',
        mes: 'competencia',
        numero: 'n no nr nro num',
        pagamento: 'pagto pgto',
        quantidade: 'qt qtd qtde quant',
        situacao: 'status',
        temperatura: 'temp',
        unidade: 'un und unid',
        unitario: 'unit',
        valor: 'vl vlr',
    }).flatMap(([word, spellings]) => spellings.split(' ').map(spelling => [spelling, word])),
);

/** Each of our columns, and its longer names. */
const LONG_NAMES = Object.entries({
    cpfcnpj: /^(cpf|cnpj|cpfcnpj|cnpjcpf)(produtor|cooperado)?$/,
    nome: /^nome(produtor|cooperado|razaosocial)$/,
    data: /^data(coleta|compra)$/,
    turno: /^turnocoleta$/,
    hora: /^horacoleta$/,
    tanque: /^numerotanque$/,
    temperatura: /^temperatura(c|leite|tanque|coleta)$/,
    litros: /^quantidadelitros$/,
    mes: /^mes(ano|ref|referencia|mes)$/,
    precolitro: /^(precol|valorlitro)$/,
    bruto: /^valorbruto$/,
    liquido: /^valorliquido$/,
    compra: /^numerocompra$/,
    precounitario: /^valorunitario$/,
    numero: /^numero(nota|notafiscal|nf|nfe)$/,
    serie: /^serie(nota|nf|nfe)$/,
    emissao: /^dataemissao$/,
    valor: /^valor(nota|nf|nfe)$/,
    chave: /^chave(acesso|nota|nf|nfe)$/,
    // Left out as an extra column, `Cancelada` or `D/C` would make a cancelled invoice valid, or a bonus a discount.
    situacao: /^situacao(nota|nf|nfe)$|^(nota|nf|nfe)?cancelad[ao]$/,
    tipo: /^tipo(lancamento|nota)$|^(dc|cd|debcred|debitocredito|creditodebito)$/,
});

/** One that changes what the figures mean, such as `(%)` or `(mil)`, stays part of the name. */
const UNIT = /[([](?![^)\]]*(?:%|\bmil|cent|kg|m[³3]|US|\bF\b))[^()[\]]*[)\]]|R\$|[°º] ?C/gi;

function wordsOf(heading: string): string[] {
    return plain(heading)
        .split(/[^a-z0-9%]+/)
        .filter(word => !/^(d[aeo]|por|ou)$/.test(word));
}

/** `Preço por litro` and `preco_litro` give the same. */
export function headingKey(heading: string): string {
    return wordsOf(heading).join('');
}

/** Also without a unit, as in `Valor (R$)`, and with the usual shorter and longer ways to head a column. */
export function looseKey(heading: string): string {
    const words = wordsOf(heading.slice(0, 200).replace(UNIT, ''));
    const key = words.map(word => SPELLINGS.get(word) ?? word).join('');
    return LONG_NAMES.find(([, names]) => names.test(key))?.[0] ?? key;
}
