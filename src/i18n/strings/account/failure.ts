import { defineStrings } from '../../defineStrings';

export const failure = defineStrings({
    offline: [
        'This needs a connection. Go online and try again.',
        'Se necesita conexión. Conéctate y vuelve a intentarlo.',
        'É preciso ter conexão. Conecte-se e tente de novo.',
    ],
    noServer: [
        'Accounts, sync and AI are unavailable in this version.',
        'Las cuentas, la sincronización y la IA no están disponibles en esta versión.',
        'Contas, sincronização e IA não estão disponíveis nesta versão.',
    ],
    wrongCredentials: [
        'The email or password is incorrect.',
        'El correo o la contraseña no son correctos.',
        'E-mail ou senha incorretos.',
    ],
    wrongCode: [
        'That code is incorrect or has expired. Check it, or ask for a new one.',
        'El código es incorrecto o ha vencido. Revísalo o pide uno nuevo.',
        'O código está incorreto ou expirou. Confira ou peça um novo.',
    ],
    mailFailed: [
        "We couldn't send the email. Check the address and try again.",
        'No pudimos enviar el correo. Revisa la dirección y vuelve a intentarlo.',
        'Não conseguimos enviar o e-mail. Confira o endereço e tente de novo.',
    ],
    tooManyRequests: [
        'Too many attempts. Try again later.',
        'Demasiados intentos. Vuelve a intentarlo más tarde.',
        'Muitas tentativas. Tente mais tarde.',
    ],
    retryAt: [
        'Too many attempts. Try again at {{time}}.',
        'Demasiados intentos. Hora del próximo intento: {{time}}.',
        'Muitas tentativas. Tente de novo às {{time}}.',
    ],
    signedOut: [
        'Sign in again to continue.',
        'Vuelve a iniciar sesión para continuar.',
        'Entre de novo para continuar.',
    ],
    invalidPurchase: [
        "The store didn't confirm an active subscription.",
        'La tienda no confirmó ninguna suscripción activa.',
        'A loja não confirmou nenhuma assinatura ativa.',
    ],
    purchaseTaken: [
        'That subscription belongs to another Repique account. Sign in to that one to use it.',
        'Esa suscripción es de otra cuenta de Repique. Inicia sesión con ella para usarla.',
        'Essa assinatura é de outra conta do Repique. Entre nela para usá-la.',
    ],
    storeUnavailable: [
        "The store isn't responding. Try again in a moment.",
        'La tienda no responde. Vuelve a intentarlo en un momento.',
        'A loja não está respondendo. Tente de novo em instantes.',
    ],
    serverError: [
        'Something went wrong on our side. Try again in a moment.',
        'Tuvimos un problema. Vuelve a intentarlo en un momento.',
        'Tivemos um problema. Tente de novo em instantes.',
    ],
});
