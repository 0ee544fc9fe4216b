import { MAILED_CODE } from '@src/core/account/account';
import { inLanguage, type Language, type Translated } from '@src/core/language';
import type { Mail } from './mailer';

const LETTERS = {
    verify: {
        subject: [
            'Confirm your Repique account',
            'Confirma tu cuenta de Repique',
            'Confirme sua conta do Repique',
        ],
        body: [
            'Enter this code in the app to finish creating your account:',
            'Escribe este código en la app para terminar de crear tu cuenta:',
            'Digite este código no app para terminar de criar sua conta:',
        ],
    },
    reset: {
        subject: [
            'Reset your Repique password',
            'Restablece tu contraseña de Repique',
            'Redefina sua senha do Repique',
        ],
        body: [
            'Enter this code in the app to choose a new password:',
            'Escribe este código en la app para elegir una contraseña nueva:',
            'Digite este código no app para escolher uma nova senha:',
        ],
    },
    alreadyRegistered: {
        subject: [
            'You already have a Repique account',
            'Ya tienes una cuenta de Repique',
            'Você já tem uma conta do Repique',
        ],
        body: [
            'This address already has an account, so no code is needed. Sign in with your password, or tap “Forgot password?” in the app.',
            'Esta dirección ya tiene una cuenta, así que no necesitas un código. Inicia sesión con tu contraseña o toca “¿Olvidaste tu contraseña?” en la app.',
            'Este endereço já tem uma conta, então você não precisa de código. Entre com sua senha ou toque em “Esqueceu a senha?” no app.',
        ],
    },
    notRegistered: {
        subject: [
            'No Repique account uses this address',
            'Ninguna cuenta de Repique usa esta dirección',
            'Nenhuma conta do Repique usa este endereço',
        ],
        body: [
            'We were asked to reset your password, but this address has no account. Try another address, or create an account in the app.',
            'Nos pidieron restablecer tu contraseña, pero esta dirección no tiene cuenta. Prueba con otra o crea una cuenta en la app.',
            'Recebemos um pedido para redefinir sua senha, mas este endereço não tem conta. Tente outro ou crie uma conta no app.',
        ],
    },
} satisfies Record<string, { subject: Translated; body: Translated }>;

const CODE_LIFE: Translated = [
    `It works once and expires in ${MAILED_CODE.lifeMinutes} minutes.`,
    `Sirve una sola vez y vence en ${MAILED_CODE.lifeMinutes} minutos.`,
    `Ele vale uma única vez e expira em ${MAILED_CODE.lifeMinutes} minutos.`,
];

const NOT_YOU: Translated = [
    "If you didn't ask for this, you can ignore this email.",
    'Si no lo pediste, puedes ignorar este mensaje.',
    'Se você não pediu isso, pode ignorar esta mensagem.',
];

export const composeMail = (
    to: string,
    language: Language,
    letter: keyof typeof LETTERS,
    code?: string,
): Mail => {
    const { subject, body } = LETTERS[letter];
    const paragraphs = [
        inLanguage(body, language),
        ...(code ? [code, inLanguage(CODE_LIFE, language)] : []),
        inLanguage(NOT_YOU, language),
    ];
    return { to, subject: inLanguage(subject, language), text: paragraphs.join('\n\n') };
};
