import { defineStrings } from '../../defineStrings';

export const settings = defineStrings({
    title: ['Account', 'Cuenta', 'Conta'],
    signIn: [
        'Sign in or create an account',
        'Inicia sesión o crea una cuenta',
        'Entre ou crie uma conta',
    ],
    signInHint: [
        'Only needed for AI features and sync',
        'Solo hace falta para la IA y la sincronización',
        'Só é necessária para a IA e a sincronização',
    ],
    signInAgain: ['Sign in again', 'Volver a iniciar sesión', 'Entrar de novo'],
    freePlan: ['Free plan', 'Plan gratis', 'Plano grátis'],
    proPlan: ['Pro plan', 'Plan Pro', 'Plano Pro'],
    proHint: [
        'AI coach, cloud sync and no ads',
        'Entrenador IA, copia en la nube y sin anuncios',
        'Treinador IA, cópia na nuvem e sem anúncios',
    ],
    proUntil: ['Until {{date}}', 'Hasta el {{date}}', 'Até {{date}}'],
    signOut: ['Sign out', 'Cerrar sesión', 'Sair'],
    signOutTitle: ['Sign out?', '¿Cerrar sesión?', 'Sair da conta?'],
    signOutMessage: [
        'Your data stays on this phone. Sync and AI features stop until you sign in again.',
        'Tus datos se quedan en este teléfono. La sincronización y la IA se detienen hasta que vuelvas a iniciar sesión.',
        'Seus dados ficam neste celular. A sincronização e a IA param até você entrar de novo.',
    ],
});

export const deletion = defineStrings({
    account: {
        action: ['Delete account', 'Eliminar cuenta', 'Excluir conta'],
        hint: [
            'Erases the cloud copy and everything on this phone',
            'Borra la copia en la nube y todo lo de este teléfono',
            'Apaga a cópia na nuvem e tudo neste celular',
        ],
        title: ['Delete your account?', '¿Eliminar tu cuenta?', 'Excluir sua conta?'],
        message: [
            "This erases your account, its cloud copy, and the routines, workouts, meals, videos and settings on this phone. It can't be undone.",
            'Se borrarán tu cuenta, su copia en la nube y las rutinas, entrenamientos, comidas, videos y ajustes de este teléfono. No se puede deshacer.',
            'Isto apaga sua conta, a cópia na nuvem e as rotinas, treinos, refeições, vídeos e ajustes deste celular. Não é possível desfazer.',
        ],
    },
    phone: {
        action: ['Delete all data', 'Eliminar todos los datos', 'Excluir todos os dados'],
        hint: [
            'Erases everything Repique keeps on this phone',
            'Borra todo lo que Repique guarda en este teléfono',
            'Apaga tudo o que o Repique guarda neste celular',
        ],
        title: [
            'Delete all your data?',
            '¿Eliminar todos tus datos?',
            'Excluir todos os seus dados?',
        ],
        message: [
            "This erases the routines, workouts, meals, videos and settings on this phone. It can't be undone.",
            'Se borrarán las rutinas, entrenamientos, comidas, videos y ajustes de este teléfono. No se puede deshacer.',
            'Isto apaga as rotinas, treinos, refeições, vídeos e ajustes deste celular. Não é possível desfazer.',
        ],
    },
    subscriptionContinues: [
        "This doesn't cancel a subscription. Cancel it in your app store.",
        'Esto no cancela una suscripción. Cancélala en tu tienda de apps.',
        'Isto não cancela uma assinatura. Cancele na sua loja de apps.',
    ],
    accountRemains: [
        'You are signed out, so your account and its cloud copy stay. Sign in first to delete them too.',
        'No has iniciado sesión, así que tu cuenta y su copia en la nube se conservan. Inicia sesión antes para eliminarlas también.',
        'Você saiu da conta, então ela e a cópia na nuvem continuam existindo. Entre antes para excluí-las também.',
    ],
    offline: [
        'Deleting your account needs a connection. Nothing on this phone was deleted.',
        'Se necesita conexión para eliminar tu cuenta. No se borró nada de este teléfono.',
        'É preciso ter conexão para excluir sua conta. Nada foi apagado deste celular.',
    ],
    confirm: ['Delete everything', 'Eliminar todo', 'Excluir tudo'],
});
