import { defineStrings } from '../../defineStrings';

export const paywall = defineStrings({
    title: ['Repique Pro', 'Repique Pro', 'Repique Pro'],
    heading: [
        'Your week planned, your history safe',
        'Tu semana planeada, tu historial a salvo',
        'Sua semana planejada, seu histórico a salvo',
    ],
    activeUntil: [
        'You have Pro until {{date}}',
        'Tienes Pro hasta el {{date}}',
        'Você tem o Pro até {{date}}',
    ],
    lapsed: [
        'Your Pro has ended, so sync and the coach are paused. All your data is still here.',
        'Tu Pro terminó, así que la sincronización y el entrenador están en pausa. Todos tus datos siguen aquí.',
        'Seu Pro terminou, então a sincronização e o treinador estão pausados. Todos os seus dados continuam aqui.',
    ],
    free: ['Free', 'Gratis', 'Grátis'],
    pro: ['Pro', 'Pro', 'Pro'],
    included: ['Included', 'Incluido', 'Incluído'],
    notIncluded: ['Not included', 'No incluido', 'Não incluído'],
    comparisonRow: [
        '{{feature}}. Free: {{free}}. Pro: {{pro}}.',
        '{{feature}}. Gratis: {{free}}. Pro: {{pro}}.',
        '{{feature}}. Grátis: {{free}}. Pro: {{pro}}.',
    ],
    feature: {
        coach: ['AI coach plans', 'Planes del entrenador IA', 'Planos do treinador IA'],
        sync: ['Cloud sync and restore', 'Copia en la nube', 'Cópia na nuvem'],
        photos: ['Photo estimates', 'Estimaciones por foto', 'Estimativas por foto'],
        recipes: ['AI recipes', 'Recetas con IA', 'Receitas com IA'],
        noAds: ['No ads', 'Sin anuncios', 'Sem anúncios'],
        essentials: [
            'Timer, exercise guide, own videos, food log, sharing',
            'Timer, ejercicios, videos propios, comidas y compartir',
            'Timer, exercícios, vídeos próprios, refeições e compartilhar',
        ],
    },
    per: {
        day: ['a day', 'al día', 'por dia'],
        week: ['a week', 'por semana', 'por semana'],
        month: ['a month', 'al mes', 'por mês'],
    },
    billingPeriod: ['Billing period', 'Periodo de pago', 'Período de cobrança'],
    period: { month: ['Monthly', 'Mensual', 'Mensal'], year: ['Yearly', 'Anual', 'Anual'] },
    price: {
        month: ['{{price}} a month', '{{price}} al mes', '{{price}} por mês'],
        year: ['{{price}} a year', '{{price}} al año', '{{price}} por ano'],
    },
    saving: ['Save {{percent}}%', 'Ahorra {{percent}} %', '{{percent}}% a menos'],
    subscribe: ['Subscribe for {{price}}', 'Suscribirme: {{price}}', 'Assinar: {{price}}'],
    signUpFirst: [
        'Create an account to subscribe',
        'Crear cuenta para suscribirme',
        'Criar conta para assinar',
    ],
    terms: [
        'Renews until you cancel it in your app store.',
        'Se renueva hasta que canceles en tu tienda de apps.',
        'Renova até você cancelar na loja de apps.',
    ],
    restore: ['Restore purchase', 'Restaurar compra', 'Restaurar compra'],
    nothingToRestore: [
        'No subscription was found for this store account.',
        'No se encontró ninguna suscripción en esta cuenta de la tienda.',
        'Nenhuma assinatura foi encontrada nesta conta da loja.',
    ],
    pending: [
        "Your purchase is safe, but we couldn't confirm it yet. Tap Restore purchase in a moment.",
        'Tu compra está a salvo, pero aún no pudimos confirmarla. Toca Restaurar compra en un momento.',
        'Sua compra está garantida, mas ainda não conseguimos confirmá-la. Toque em Restaurar compra em instantes.',
    ],
    unavailable: [
        'Purchases are unavailable in this version of Repique.',
        'Las compras no están disponibles en esta versión de Repique.',
        'As compras não estão disponíveis nesta versão do Repique.',
    ],
    welcome: ['Welcome to Pro', 'Ya tienes Pro', 'Boas-vindas ao Pro'],
});
