import {MIN_PASSWORD_LENGTH} from '../../../domain/password';
import {translated} from './translated';

export const passwordText = translated({
    pt: {
        chooseTitle: 'Escolha sua senha',
        changeTitle: 'Trocar senha',
        rule: `Use ao menos ${MIN_PASSWORD_LENGTH} letras ou números. Pode ser uma frase fácil de lembrar.`,
        current: 'Senha atual',
        chosen: 'Senha nova',
        repeated: 'Repita a senha nova',
        save: 'Salvar senha',
        changed: 'Senha trocada. Use a nova da próxima vez.',
        done: 'Concluir',
        problem: {
            tooShort: `A senha precisa ter ao menos ${MIN_PASSWORD_LENGTH} caracteres.`,
            isTaxId: 'A senha não pode ser o seu CPF ou CNPJ.',
            unchanged: 'A senha nova precisa ser diferente da atual.',
            mismatch: 'As duas senhas estão diferentes.',
        },
    },
    en: {
        chooseTitle: 'Choose your password',
        changeTitle: 'Change password',
        rule: `Use at least ${MIN_PASSWORD_LENGTH} letters or digits. A phrase that you remember will do.`,
        current: 'Current password',
        chosen: 'New password',
        repeated: 'Repeat the new password',
        save: 'Save password',
        changed: 'Password changed. Use the new one next time.',
        done: 'Done',
        problem: {
            tooShort: `The password needs at least ${MIN_PASSWORD_LENGTH} characters.`,
            isTaxId: 'The password cannot be your taxpayer number.',
            unchanged: 'The new password must differ from the current one.',
            mismatch: 'The two passwords differ.',
        },
    },
});
