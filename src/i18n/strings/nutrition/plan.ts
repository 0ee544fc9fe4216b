import { defineStrings } from '../../defineStrings';

export const plan = defineStrings({
    empty: [
        'No meal plan yet',
        'Aún no tienes un plan de comidas',
        'Você ainda não tem um plano alimentar',
    ],
    emptyHint: [
        'Plan a week once. Then log each meal in one tap, and shop from one list.',
        'Planea una semana. Luego registra cada comida con un toque y compra con una sola lista.',
        'Planeje uma semana. Depois registre cada refeição com um toque e compre com uma lista só.',
    ],
    create: ['Start a plan', 'Crear un plan', 'Criar um plano'],
    defaultName: ['My week', 'Mi semana', 'Minha semana'],
    weekday: ['Day of the week', 'Día de la semana', 'Dia da semana'],
    planMeal: ['Plan a meal', 'Planear comida', 'Planejar refeição'],
    eaten: ['Eaten', 'Comido', 'Consumido'],
    dayFull: [
        'A day holds up to {{max}} foods',
        'Un día admite hasta {{max}} alimentos',
        'Um dia aceita até {{max}} alimentos',
    ],
    allDays: ['Every day', 'Todos los días', 'Todos os dias'],
    copied_one: [
        'Copied to {{count}} day',
        'Copiado a {{count}} día',
        'Copiado para {{count}} dia',
    ],
    copied_other: [
        'Copied to {{count}} days',
        'Copiado a {{count}} días',
        'Copiado para {{count}} dias',
    ],
    replaces: [
        'It replaces what is planned there.',
        'Reemplaza lo que ya esté planeado.',
        'Substitui o que já estiver planejado.',
    ],
    fromLog: ['Replace with what I ate', 'Reemplazar con lo que comí', 'Substituir pelo que comi'],
    rename: ['Rename', 'Cambiar nombre', 'Renomear'],
    duplicate: ['Duplicate this plan', 'Duplicar este plan', 'Duplicar este plano'],
    copyName: ['{{name}} (copy)', '{{name}} (copia)', '{{name}} (cópia)'],
    another: ['Start another plan', 'Crear otro plan', 'Criar outro plano'],
    switchTo: ['Switch to {{name}}', 'Cambiar a {{name}}', 'Mudar para {{name}}'],
    delete: ['Delete this plan', 'Eliminar este plan', 'Excluir este plano'],
    openRecipe: ['Open the recipe', 'Abrir la receta', 'Abrir a receita'],
});

export const shopping = defineStrings({
    title: ['Shopping list', 'Lista de compras', 'Lista de compras'],
    days: ['Days to shop for', 'Días que cubre la compra', 'Dias que a compra cobre'],
    empty: ['Nothing to buy', 'Nada que comprar', 'Nada para comprar'],
    emptyHint: [
        'No meals are planned for these days.',
        'No hay comidas planeadas para estos días.',
        'Não há refeições planejadas para estes dias.',
    ],
    button: ['Shopping list', 'Compras', 'Compras'],
    uncheckAll: ['Untick all', 'Desmarcar todo', 'Desmarcar tudo'],
    aisles: {
        produce: ['Fruit and vegetables', 'Frutas y verduras', 'Hortifrúti'],
        bakery: ['Bakery', 'Panadería', 'Padaria'],
        meat: ['Meat', 'Carnes', 'Carnes'],
        fish: ['Fish and seafood', 'Pescados y mariscos', 'Peixes e frutos do mar'],
        dairy: ['Dairy and eggs', 'Lácteos y huevos', 'Laticínios e ovos'],
        grains: ['Grains and pulses', 'Cereales y legumbres', 'Grãos e cereais'],
        pantry: ['Store cupboard', 'Despensa', 'Mercearia'],
        snacks: ['Snacks and sweets', 'Snacks y dulces', 'Petiscos e doces'],
        frozen: ['Frozen', 'Congelados', 'Congelados'],
        prepared: ['Prepared dishes', 'Platos preparados', 'Pratos prontos'],
        drinks: ['Drinks', 'Bebidas', 'Bebidas'],
        other: ['Other', 'Otros', 'Outros'],
    },
});
