import {translated} from './translated';

export const assistantText = translated({
    pt: {
        welcome: 'Pergunte, por exemplo:',
        examples: [
            'Quantos litros entreguei ontem?',
            'Qual é a estimativa deste mês?',
            'Quanto gastei na loja no mês passado?',
        ],
        question: 'Sua pergunta',
        send: 'Enviar',
        talk: {off: 'Segure para falar', opening: 'Aguarde…', listening: 'Fale e depois solte'},
        talkHint: 'Toque duas vezes para falar, e de novo para enviar.',
        said: {user: 'Você', assistant: 'Assistente'},
        listen: 'Ouvir',
        stopListening: 'Parar',
        asking: 'Buscando a resposta…',
        openSettings: 'Abrir ajustes',
        problem: {
            offline: 'O assistente precisa de conexão',
            unreachable: 'O sinal está fraco e a resposta não chegou. Sua pergunta ficou guardada.',
            serverTrouble: 'O servidor não respondeu agora. Sua pergunta ficou guardada.',
            refused: 'O servidor não aceitou a pergunta. Tente de novo mais tarde.',
            tooLong: 'A pergunta ficou longa demais. Encurte e envie de novo.',
            nothingHeard: 'Não ouvi nada. Segure o botão enquanto fala e solte ao terminar.',
            permissionDenied:
                'O aplicativo está sem permissão para ouvir você. Libere o microfone nos ajustes, ou digite a pergunta. Sua voz não é gravada.',
            unsupported:
                'Este aparelho só entende a fala mandando o áudio pela internet, e isso não fazemos. Digite a pergunta.',
            languageMissing:
                'Falta o português para entender a fala sem internet. Baixe o idioma nos ajustes do teclado, em Ditado ou Digitação por voz. Enquanto isso, digite a pergunta.',
            failed: 'O microfone não funcionou. Tente de novo, ou digite a pergunta.',
            noVoice: 'Falta uma voz deste idioma que leia sem internet. Instale uma nos ajustes de texto para fala.',
            readingFailed: 'Não deu para ler em voz alta. Tente de novo.',
        },
    },
    en: {
        welcome: 'Ask, for example:',
        examples: [
            'How many liters yesterday?',
            'What is the estimate for this month?',
            'What did I spend at the store last month?',
        ],
        question: 'Your question',
        send: 'Send',
        talk: {off: 'Hold to talk', opening: 'Wait…', listening: 'Speak, then let go'},
        talkHint: 'Double tap to speak, and again to send.',
        said: {user: 'You', assistant: 'Assistant'},
        listen: 'Listen',
        stopListening: 'Stop',
        asking: 'Looking it up…',
        openSettings: 'Open settings',
        problem: {
            offline: 'The assistant needs a connection',
            unreachable: 'The signal is weak and the answer did not arrive. Your question was kept.',
            serverTrouble: 'The server did not answer just now. Your question was kept.',
            refused: 'The server did not accept the question. Try again later.',
            tooLong: 'The question is too long. Shorten it and send it again.',
            nothingHeard: 'I heard nothing. Hold the button while you speak, and let go when you finish.',
            permissionDenied:
                'The app has no permission to hear you. Allow the microphone in the settings, or type your question. Your voice is not recorded.',
            unsupported:
                'This device only understands speech by sending the audio over the internet, which we do not do. Type your question.',
            languageMissing:
                "English is not installed for understanding speech offline. Download it in the keyboard's settings, under Dictation or Voice typing. Until then, type your question.",
            failed: 'The microphone did not work. Try again, or type your question.',
            noVoice: 'No offline voice is installed for this language. Add one in the text-to-speech settings.',
            readingFailed: 'The answer could not be read aloud. Try again.',
        },
    },
});
