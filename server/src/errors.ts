import type {ErrorBody, ErrorCode} from '../../domain/api';

const CATALOGUE: Record<ErrorCode, [status: number, message: string]> = {
    invalid_request: [400, 'Pedido inválido.'],
    invalid_tax_id: [400, 'CPF ou CNPJ inválido.'],
    weak_password: [400, 'A senha nova precisa ter ao menos 8 caracteres e ser diferente da atual e do CPF ou CNPJ.'],
    wrong_password: [401, 'Senha incorreta.'],
    no_password: [401, 'Esta conta ainda não tem senha. Peça uma à cooperativa.'],
    temporary_password_expired: [401, 'A senha provisória venceu. Peça outra à cooperativa.'],
    session_expired: [401, 'Entre novamente.'],
    invalid_key: [401, 'Chave da cooperativa inválida.'],
    cooperative_inactive: [403, 'A cooperativa não usa o aplicativo.'],
    password_change_required: [403, 'Escolha uma senha antes de continuar.'],
    fiscal_module_off: [403, 'O módulo fiscal não está contratado.'],
    https_required: [403, 'Use HTTPS.'],
    not_registered: [404, 'Não cadastrado. Procure sua cooperativa.'],
    not_found: [404, 'Não encontrado.'],
    in_use: [409, 'Está em uso em uma nota pendente.'],
    conflict: [409, 'Este id já foi usado com outro conteúdo.'],
    too_large: [413, 'O pedido passa do tamanho permitido.'],
    import_refused: [422, 'Nada foi carregado: há problemas nos dados.'],
    locked: [423, 'Cinco senhas erradas. Aguarde 15 minutos.'],
    too_many_requests: [429, 'Pedidos demais. Aguarde um pouco.'],
    internal: [500, 'Erro no servidor.'],
    unavailable: [503, 'O banco de dados não está respondendo.'],
};

type Details = Partial<Omit<ErrorBody, 'code'>> & Record<string, unknown>;

/** A request that the server turns down. `details` may replace the catalogue's message. */
export class Refusal extends Error {
    readonly status: number;
    readonly body: ErrorBody;

    constructor(code: ErrorCode, details: Details = {}) {
        const [status, message] = CATALOGUE[code];
        super(details.message ?? message);
        this.status = status;
        this.body = {code, message, ...details};
    }
}

export function found<T>(value: T | null | undefined): T {
    if (value === null || value === undefined) {
        throw new Refusal('not_found');
    }
    return value;
}
