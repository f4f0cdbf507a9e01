import {translated} from './translated';

export const documentText = translated({
    pt: {
        downloadPdf: 'Baixar PDF',
        downloading: (percent: number) => `Baixando… ${percent}%`,
        savedCopy: 'Abrir a cópia salva',
        problem: {
            offline: 'Sem conexão. Para baixar é preciso ter sinal.',
            unreachable: 'O sinal caiu antes de terminar. Tente de novo onde ele for melhor.',
            serverTrouble: 'O servidor está com problema. Tente de novo mais tarde.',
            refused: 'Este documento não está disponível. Fale com a cooperativa.',
            noSpace: 'O celular está cheio. Libere espaço e tente de novo.',
            cannotShare: 'O celular não abriu o documento. Tente de novo.',
        },
    },
    en: {
        downloadPdf: 'Download PDF',
        downloading: percent => `Downloading… ${percent}%`,
        savedCopy: 'Open the saved copy',
        problem: {
            offline: 'You are offline. Downloading needs a connection.',
            unreachable: 'The signal dropped before the end. Try again where it is better.',
            serverTrouble: 'The server is having trouble. Try again later.',
            refused: 'This document is not available. Ask your cooperative.',
            noSpace: 'The phone is full. Free some space and try again.',
            cannotShare: 'The phone did not open the document. Try again.',
        },
    },
});
