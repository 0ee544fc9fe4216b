import { defineStrings } from '../../defineStrings';

export const add = defineStrings({
    field: ['Foods or calories', 'Alimentos o calorías', 'Alimentos ou calorias'],
    example: [
        '2 eggs, 150g rice and a banana',
        '2 huevos y 150 g de arroz',
        '2 ovos e 150 g de arroz',
    ],
    shortExample: ['2 eggs, rice', '2 huevos, pan', '2 ovos, arroz'],
    hint: [
        'Type a food, a whole meal, or just calories.',
        'Escribe un alimento, una comida o solo calorías.',
        'Digite um alimento, uma refeição ou só calorias.',
    ],
    manual: ['Manual', 'Manual', 'Manual'],
    quickAdd: ['Quick add', 'Registro rápido', 'Registro rápido'],
    understood: ['Understood', 'Entendido', 'Entendido'],
    matches: ['Matches for “{{name}}”', 'Resultados para «{{name}}»', 'Resultados para “{{name}}”'],
    enterManually: [
        'Enter “{{name}}” by hand',
        'Registrar «{{name}}» a mano',
        'Registrar “{{name}}” à mão',
    ],
    changeMoment: ['Change meal', 'Cambiar de comida', 'Trocar de refeição'],
    changeFood: [
        'Change food: {{name}}',
        'Cambiar alimento: {{name}}',
        'Trocar alimento: {{name}}',
    ],
    confirm: ['Add {{summary}}', 'Añadir {{summary}}', 'Adicionar {{summary}}'],
    repeatMeal: ['Same as the day before', 'Igual que el día anterior', 'Igual ao dia anterior'],
    addedCount_one: ['Added', 'Añadido', 'Adicionado'],
    addedCount_other: ['Added ×{{count}}', 'Añadido ×{{count}}', 'Adicionado ×{{count}}'],
    overCapacity: [
        'Too many foods. Room left: {{remaining}}.',
        'Demasiados alimentos. Espacio restante: {{remaining}}.',
        'Alimentos demais. Espaço restante: {{remaining}}.',
    ],
    suggestions: {
        favourite: ['Favourites', 'Favoritos', 'Favoritos'],
        recent: ['Recent', 'Recientes', 'Recentes'],
        common: ['Everyday foods', 'Alimentos comunes', 'Alimentos do dia a dia'],
    },
    assumptions: {
        respelled: [
            'Read from “{{name}}”',
            'Interpretado de «{{name}}»',
            'Interpretado de “{{name}}”',
        ],
        closestFood: [
            'Closest to “{{name}}”',
            'Lo más parecido a «{{name}}»',
            'O mais próximo de “{{name}}”',
        ],
        typicalSize: ['Typical size', 'Tamaño habitual', 'Tamanho comum'],
        assumedGrams: ['Taken as grams', 'Leído como gramos', 'Lido como gramas'],
        assumedAmount: ['Amount assumed', 'Cantidad estimada', 'Quantidade estimada'],
        lastAmount: ['Your last amount', 'Tu última cantidad', 'Sua última quantidade'],
    },
    problems: {
        unknownFood: [
            "Not recognised, so it won't be added",
            'No se reconoce y no se añadirá',
            'Não reconhecido: não será adicionado',
        ],
        unknownUnit: [
            "That measure doesn't fit this food. Tap to set the amount.",
            'Esa medida no sirve para este alimento. Toca para indicar la cantidad.',
            'Essa medida não serve para este alimento. Toque para informar a quantidade.',
        ],
        amountOutOfRange: [
            'That amount is out of range. A food can weigh from 1 g to 5 kg.',
            'Esa cantidad está fuera de rango. Un alimento puede pesar de 1 g a 5 kg.',
            'Essa quantidade está fora do limite. Um alimento pode pesar de 1 g a 5 kg.',
        ],
        tooLong: [
            'Too long. Add it in parts.',
            'Demasiado largo. Añádelo por partes.',
            'Longo demais. Adicione em partes.',
        ],
    },
});

export const portion = defineStrings({
    grams: ['Grams', 'Gramos', 'Gramas'],
    measure: ['Measure', 'Medida', 'Medida'],
    favourite: ['Favourite', 'Favorito', 'Favorito'],
    editMacros: ['Edit name and figures', 'Editar nombre y valores', 'Editar nome e valores'],
    move: ['Meal and day', 'Comida y día', 'Refeição e dia'],
});
