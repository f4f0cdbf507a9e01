import {translated} from './translated';

export const privacyText = translated({
    pt: {
        promise: 'Seus dados não são vendidos. Não há anúncios nem rastreadores.',
        summary: [
            {
                title: 'No servidor da cooperativa',
                body: 'Seu nome e CPF ou CNPJ, entregas, pagamentos, notas, compras, clientes e produtos. A senha fica embaralhada: ninguém consegue lê-la. Tudo viaja criptografado.',
            },
            {
                title: 'Neste celular',
                body: 'Uma cópia dos seus dados, para ler sem sinal, os documentos baixados, os rascunhos e a conversa com o assistente. Use também o bloqueio de tela do celular.',
            },
            {
                title: 'Sua voz',
                body: 'Vira texto no próprio celular. O som não é guardado nem enviado, e ninguém o ouve. Só o texto da pergunta vai ao servidor, que não o guarda.',
            },
            {
                title: 'Excluir a conta',
                body: 'É grátis, a qualquer hora. A cooperativa apaga do servidor sua conta e seus dados. Nos sistemas dela ficam as notas e os registros de pagamento que a lei manda guardar. Baixe antes o que precisar.',
            },
        ],
        request: 'Pedir a exclusão da conta',
        question: {
            title: 'Excluir sua conta?',
            message:
                'Você sai do aplicativo e o que ele guarda neste celular é apagado, até os rascunhos. Depois a cooperativa conclui a exclusão. Não dá para desfazer.',
            action: 'Pedir a exclusão',
        },
        notRequested: 'Você não pediu a exclusão.',
        requestedOn: (date: string) => `Exclusão pedida em ${date}. Falta a cooperativa concluir.`,
        wiped: {
            requested:
                'Pedido de exclusão feito. Seus dados foram apagados deste celular. A cooperativa vai concluir a exclusão.',
            done: 'Sua conta foi excluída, como você pediu. Seus dados foram apagados deste celular.',
        },
        leave: {
            title: 'Sair deste celular?',
            message: 'O que o aplicativo guarda nele é apagado. O pedido de exclusão continua valendo.',
            action: 'Sair e apagar do celular',
        },
        needsPassword:
            'Para pedir a exclusão por aqui, entre com sua senha. Se você não tem senha, peça a exclusão à cooperativa.',
        enterPassword: 'Digitar a senha',
        contact: 'Quem responde pelos seus dados',
        problem: {
            offline: 'Sem conexão. Para pedir a exclusão é preciso ter sinal. Nada foi apagado.',
            unreachable: 'O sinal está fraco e não sabemos se o pedido chegou. Tente de novo: ele só conta uma vez.',
            serverTrouble: 'O servidor está com problema. Tente de novo mais tarde.',
            refused: 'O servidor não aceitou o pedido. Peça a exclusão à cooperativa.',
        },
    },
    en: {
        promise: 'No data sale, no ads and no advertising trackers.',
        summary: [
            {
                title: "On the cooperative's server",
                body: 'Your name and taxpayer number, deliveries, payments, invoices, purchases, customers and products. The password is scrambled: nobody can read it. Data is encrypted in transit.',
            },
            {
                title: 'On this phone',
                body: "A copy of your data, to read without signal, downloaded documents, drafts and the chat with the assistant. Use the phone's own screen lock too.",
            },
            {
                title: 'Your voice',
                body: 'It becomes text on the phone itself. The sound is not stored or sent, and nobody listens to it. Only the text of the question goes to the server, which does not keep it.',
            },
            {
                title: 'Deleting the account',
                body: 'It is free, at any time. The cooperative erases your account and data from the server. Its own systems keep the invoices and payment records that the law requires. Download what you need first.',
            },
        ],
        request: 'Request account deletion',
        question: {
            title: 'Delete your account?',
            message:
                'You are signed out and what the app keeps on this phone is erased, drafts too. The cooperative then completes the deletion. This cannot be undone.',
            action: 'Request deletion',
        },
        notRequested: 'You have not requested deletion.',
        requestedOn: date => `Deletion requested on ${date}. The cooperative has yet to complete it.`,
        wiped: {
            requested:
                'Deletion requested. Your data was erased from this phone. The cooperative will complete the deletion.',
            done: 'Your account was deleted, as you asked. Your data was erased from this phone.',
        },
        leave: {
            title: 'Sign out of this phone?',
            message: 'What the app keeps on it is erased. The deletion request still stands.',
            action: 'Sign out and erase from the phone',
        },
        needsPassword:
            'To request deletion here, sign in with your password. If you have none, ask the cooperative for the deletion.',
        enterPassword: 'Type the password',
        contact: 'Who answers for your data',
        problem: {
            offline: 'You are offline. Requesting deletion needs a connection. Nothing was erased.',
            unreachable:
                'The signal is weak and we do not know whether the request arrived. Try again: it counts only once.',
            serverTrouble: 'The server is having trouble. Try again later.',
            refused: 'The server did not accept the request. Ask the cooperative for the deletion.',
        },
    },
});
