import { defineStrings } from '../../defineStrings';

export const signIn = defineStrings({
    title: {
        signIn: ['Sign in', 'Iniciar sesión', 'Entrar'],
        signUp: ['Create account', 'Crear cuenta', 'Criar conta'],
        reset: ['New password', 'Nueva contraseña', 'Nova senha'],
    },
    heading: {
        signIn: ['Welcome back', 'Hola de nuevo', 'Que bom ver você'],
        signUp: ['Get more from Repique', 'Aprovecha Repique', 'Aproveite mais o Repique'],
        reset: ['Forgot your password?', '¿Olvidaste tu contraseña?', 'Esqueceu a senha?'],
    },
    intro: {
        signIn: [
            'Sign in for AI features and sync. Everything on this phone stays.',
            'Inicia sesión para usar la IA y sincronizar. Lo que hay en este teléfono se conserva.',
            'Entre para usar a IA e sincronizar. O que está neste celular continua aqui.',
        ],
        signUp: [
            'A free account adds photo estimates and AI recipes. Everything on this phone stays.',
            'Una cuenta gratis añade estimaciones por foto y recetas con IA. Lo que hay en este teléfono se conserva.',
            'Uma conta grátis traz estimativas por foto e receitas com IA. O que está neste celular continua aqui.',
        ],
        reset: [
            "We'll email you a code so that you can choose a new one.",
            'Te enviaremos un código por correo para que elijas una nueva.',
            'Vamos enviar um código por e-mail para você escolher uma nova.',
        ],
    },
    submit: {
        signIn: ['Sign in', 'Iniciar sesión', 'Entrar'],
        signUp: ['Create account', 'Crear cuenta', 'Criar conta'],
        reset: ['Send code', 'Enviar código', 'Enviar código'],
    },
    offerSignUp: ['Create a free account', 'Crear una cuenta gratis', 'Criar uma conta grátis'],
    offerSignIn: ['I already have an account', 'Ya tengo una cuenta', 'Já tenho uma conta'],
    forgotPassword: ['Forgot password?', '¿Olvidaste tu contraseña?', 'Esqueceu a senha?'],
    expired: [
        'You were signed out. Your data is still on this phone.',
        'Tu sesión se cerró. Tus datos siguen en este teléfono.',
        'Sua sessão foi encerrada. Seus dados continuam neste celular.',
    ],
    email: ['Email', 'Correo', 'E-mail'],
    invalidEmail: [
        'Enter an address like name@example.com',
        'Escribe una dirección como nombre@ejemplo.com',
        'Digite um endereço como nome@exemplo.com',
    ],
    newPassword: ['New password', 'Nueva contraseña', 'Nova senha'],
    passwordRule: [
        'Use at least {{min}} characters',
        'Usa al menos {{min}} caracteres',
        'Use pelo menos {{min}} caracteres',
    ],
    checkEmail: ['Check your email', 'Revisa tu correo', 'Confira seu e-mail'],
    codeSent: [
        'We sent an email to {{email}}. Enter its {{digits}}-digit code.',
        'Enviamos un correo a {{email}}. Escribe el código de {{digits}} dígitos.',
        'Enviamos um e-mail para {{email}}. Digite o código de {{digits}} dígitos.',
    ],
    code: ['Code', 'Código', 'Código'],
    codeHint: [
        'It works for {{minutes}} minutes. Check your spam too.',
        'Sirve durante {{minutes}} minutos. Revisa también el correo no deseado.',
        'Ele vale por {{minutes}} minutos. Confira também o spam.',
    ],
    invalidCode: [
        'Enter all {{digits}} digits',
        'Escribe los {{digits}} dígitos',
        'Digite os {{digits}} dígitos',
    ],
    confirm: ['Confirm', 'Confirmar', 'Confirmar'],
    resend: ['Send a new code', 'Enviar un código nuevo', 'Enviar um novo código'],
    resent: [
        'Sent. Use the code in the newest email.',
        'Enviado. Usa el código del correo más reciente.',
        'Enviado. Use o código do e-mail mais recente.',
    ],
    signedInAs: [
        'Signed in as {{email}}',
        'Sesión iniciada: {{email}}',
        'Você entrou como {{email}}',
    ],
});

export const switching = defineStrings({
    title: ['Switch account', 'Cambiar de cuenta', 'Trocar de conta'],
    heading: [
        "This phone holds another account's data",
        'Este teléfono tiene datos de otra cuenta',
        'Este celular tem dados de outra conta',
    ],
    intro: [
        'Choose what happens to it before you continue as {{email}}.',
        'Elige qué hacer con ellos antes de continuar como {{email}}.',
        'Escolha o que fazer com eles antes de continuar como {{email}}.',
    ],
    erase: ['Erase it from this phone', 'Borrarlos del teléfono', 'Apagar deste celular'],
    eraseHint: [
        "The other account's cloud copy stays. Own videos and anything not synced are lost.",
        'La copia en la nube de la otra cuenta se conserva. Se pierden los videos propios y lo que no se sincronizó.',
        'A cópia na nuvem da outra conta continua lá. Vídeos próprios e o que não foi sincronizado se perdem.',
    ],
    eraseUnsyncedHint: [
        'It has no cloud copy, so all of it is lost for good.',
        'No tienen copia en la nube, así que se pierden para siempre.',
        'Eles não têm cópia na nuvem, então se perdem para sempre.',
    ],
    merge: ['Add it to this account', 'Añadirlos a esta cuenta', 'Adicionar a esta conta'],
    mergeHint: [
        'For when both accounts are yours. Routines, workouts and meals join this one.',
        'Para cuando las dos cuentas son tuyas. Las rutinas, los entrenamientos y las comidas se suman a esta.',
        'Para quando as duas contas são suas. Rotinas, treinos e refeições se juntam a esta.',
    ],
    eraseAction: ['Erase and continue', 'Borrar y continuar', 'Apagar e continuar'],
});
