import { defineStrings } from '../../defineStrings';

export const access = defineStrings({
    pitch: {
        photo: [
            'Log a meal from one photo',
            'Registra una comida con una foto',
            'Registre uma refeição com uma foto',
        ],
        recipe: [
            'A recipe from what you have',
            'Una receta con lo que tienes',
            'Uma receita com o que você tem',
        ],
        coach: [
            'Your week, planned for you',
            'Tu semana, planeada para ti',
            'Sua semana, planejada para você',
        ],
    },
    seePro: ['See Pro', 'Ver Pro', 'Ver o Pro'],
    offline: [
        'The rest of Repique works offline.',
        'El resto de Repique funciona sin conexión.',
        'O resto do Repique funciona sem conexão.',
    ],
    notConfigured: {
        title: ["AI isn't set up", 'La IA no está configurada', 'A IA não está configurada'],
        message: [
            'You can still log food and plan routines yourself.',
            'Aún puedes registrar comidas y crear rutinas por tu cuenta.',
            'Você ainda pode registrar alimentos e criar rotinas por conta própria.',
        ],
    },
    signedOut: {
        message: [
            'AI needs an account. Everything on this phone stays as it is.',
            'La IA necesita una cuenta. Lo que hay en este teléfono no cambia.',
            'A IA precisa de uma conta. O que está neste celular não muda.',
        ],
        action: [
            'Sign in or create an account',
            'Iniciar sesión o crear cuenta',
            'Entrar ou criar conta',
        ],
    },
    needsPro: {
        message: [
            'The AI coach is part of Pro.',
            'El entrenador IA es parte de Pro.',
            'O treinador IA faz parte do Pro.',
        ],
        routines: [
            'Routines in six styles, fitted to your days, time, equipment and injuries.',
            'Rutinas en seis estilos, ajustadas a tus días, tiempo, equipo y lesiones.',
            'Rotinas em seis estilos, ajustadas aos seus dias, tempo, equipamentos e lesões.',
        ],
        menus: [
            'Seven different menus that meet your calories and protein, and respect your diet.',
            'Siete menús distintos con tus calorías y proteínas, y según tu dieta.',
            'Sete cardápios diferentes com suas calorias e proteínas, e dentro da sua dieta.',
        ],
        review: [
            "Swap what you don't like, then adopt it all with one tap.",
            'Cambia lo que no te guste y adóptalo todo con un toque.',
            'Troque o que quiser e adote tudo com um toque.',
        ],
    },
    consent: {
        title: ['Before you use AI', 'Antes de usar la IA', 'Antes de usar a IA'],
        sent: [
            'Your meal photos, ingredients and coach answers, including injuries and diet, go to an AI provider. Your email and body measurements do not.',
            'Tus fotos de comida, ingredientes y respuestas al entrenador, incluidas lesiones y dieta, se envían a un proveedor de IA. Tu correo y tus medidas, no.',
            'Suas fotos de refeições, ingredientes e respostas ao treinador, incluindo lesões e dieta, vão para um provedor de IA. Seu e-mail e suas medidas, não.',
        ],
        notKept: [
            'Photos are sent without their location, and Repique never keeps them.',
            'Las fotos se envían sin ubicación y Repique nunca las guarda.',
            'As fotos são enviadas sem localização, e o Repique nunca as guarda.',
        ],
        fallible: [
            'AI can be wrong. Check what it gives you.',
            'La IA puede equivocarse. Revisa sus respuestas.',
            'A IA pode errar. Confira as respostas.',
        ],
        action: ['Agree and continue', 'Aceptar y continuar', 'Aceitar e continuar'],
    },
    quota: {
        remaining_one: ['{{count}} use left', 'Queda {{count}} uso', 'Resta {{count}} uso'],
        remaining_other: ['{{count}} uses left', 'Quedan {{count}} usos', 'Restam {{count}} usos'],
        resets: [
            'Resets {{date}}, {{time}}',
            'Se renueva el {{date}}, {{time}}',
            'Renova em {{date}}, {{time}}',
        ],
        spent: {
            photo: [
                'No photo estimates left',
                'No te quedan estimaciones por foto',
                'Suas estimativas por foto acabaram',
            ],
            recipe: ['No recipes left', 'No te quedan recetas', 'Suas receitas acabaram'],
            coach: [
                'No new plans left this month',
                'No te quedan planes nuevos este mes',
                'Seus planos deste mês acabaram',
            ],
        },
    },
    ad: {
        offer: [
            "Don't want to wait? Watch an ad for one more now.",
            '¿No quieres esperar? Mira un anuncio y obtén un uso más.',
            'Não quer esperar? Veja um anúncio e ganhe mais um uso.',
        ],
        watch: ['Watch an ad', 'Ver anuncio', 'Ver anúncio'],
        failed: [
            "The ad didn't go through, so nothing was added. Try again.",
            'El anuncio no se completó y no se añadió nada. Vuelve a intentarlo.',
            'O anúncio não foi concluído e nada foi adicionado. Tente de novo.',
        ],
    },
});
