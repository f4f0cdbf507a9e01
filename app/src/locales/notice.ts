import {translated} from './translated';

export const noticeText = translated({
    pt: {
        heading: 'Sua cooperativa não usa o aplicativo',
        advice: 'Para ver suas entregas e pagamentos, fale com sua cooperativa.',
        checkAgain: 'Verificar de novo',
        seeSaved: 'Ver o que ficou salvo',
        privacy: 'Privacidade e exclusão da conta',
    },
    en: {
        heading: 'Your cooperative does not use the app',
        advice: 'To see your deliveries and payments, contact your cooperative.',
        checkAgain: 'Check again',
        seeSaved: 'See what was saved',
        privacy: 'Privacy and account deletion',
    },
});
