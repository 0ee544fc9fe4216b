import { defineStrings } from '../../defineStrings';

export const barcode = defineStrings({
    title: ['Barcode', 'Código de barras', 'Código de barras'],
    aim: [
        'Point the camera at the barcode',
        'Apunta la cámara al código',
        'Aponte a câmera para o código',
    ],
    torchOn: ['Turn the torch on', 'Encender la linterna', 'Ligar a lanterna'],
    torchOff: ['Turn the torch off', 'Apagar la linterna', 'Desligar a lanterna'],
    denied: [
        'Scanning needs the camera. Allow it, or type the digits below.',
        'Para escanear hace falta la cámara. Permite el acceso o escribe los dígitos abajo.',
        'Para escanear é preciso usar a câmera. Permita o acesso ou digite os números abaixo.',
    ],
    product: ['Product', 'Producto', 'Produto'],
    cameraFailed: [
        "The scanner couldn't start. Type the digits below.",
        'No se pudo iniciar el escáner. Escribe los dígitos abajo.',
        'Não foi possível iniciar o leitor. Digite os números abaixo.',
    ],
    digits: ['Digits under the barcode', 'Dígitos bajo el código', 'Números abaixo do código'],
    lookUp: ['Look up', 'Buscar', 'Buscar'],
    length: [
        'A barcode has 8, 12 or 13 digits',
        'Un código tiene 8, 12 o 13 dígitos',
        'Um código tem 8, 12 ou 13 dígitos',
    ],
    checkDigit: [
        'One of these digits is wrong. Check them against the packet.',
        'Algún dígito está mal. Compáralos con el envase.',
        'Algum dígito está errado. Confira na embalagem.',
    ],
    offline: [
        'Products you scanned before still work offline.',
        'Los productos que ya escaneaste funcionan sin conexión.',
        'Os produtos que você já escaneou funcionam sem conexão.',
    ],
    unavailable: [
        "Open Food Facts didn't respond. Check your connection, or try again in a minute.",
        'Open Food Facts no respondió. Revisa tu conexión o vuelve a intentarlo en un minuto.',
        'O Open Food Facts não respondeu. Confira sua conexão ou tente de novo em um minuto.',
    ],
    enterManually: ['Enter it by hand', 'Registrar a mano', 'Registrar à mão'],
    correct: ['Correct this product', 'Corregir este producto', 'Corrigir este produto'],
    scanAnother: ['Scan another', 'Escanear otro', 'Escanear outro'],
    credit: [
        'Product data under the ODbL licence',
        'Datos de productos con licencia ODbL',
        'Dados de produtos sob a licença ODbL',
    ],
});

export const form = defineStrings({
    title: ['Manual entry', 'Registro manual', 'Registro manual'],
    food: ['My food', 'Mi alimento', 'Meu alimento'],
    notFound: [
        'Product not found. Copy its label once, and the next scan will know it.',
        'Producto no encontrado. Copia su etiqueta una vez y el próximo escaneo lo reconocerá.',
        'Produto não encontrado. Copie o rótulo uma vez e a próxima leitura vai reconhecê-lo.',
    ],
    incomplete: [
        'Open Food Facts is missing figures for this product. Fill in the blanks from its label.',
        'A Open Food Facts le faltan datos de este producto. Complétalos con su etiqueta.',
        'Faltam dados deste produto no Open Food Facts. Complete com o rótulo.',
    ],
    basisLabel: ['The figures are', 'Los valores son', 'Os valores são'],
    basis: {
        serving: ['Per serving', 'Por porción', 'Por porção'],
        '100g': ['Per 100 g or ml', 'Por 100 g o ml', 'Por 100 g ou ml'],
        '100gPrepared': [
            'Per 100 g or ml, as prepared',
            'Por 100 g o ml, ya preparado',
            'Por 100 g ou ml, já preparado',
        ],
    },
    servingWeight: [
        'Serving weight (g), if you know it',
        'Peso de la porción (g), si lo sabes',
        'Peso da porção (g), se souber',
    ],
    eatenWeight: [
        'Amount eaten (g\u00a0or\u00a0ml)',
        'Cantidad consumida (g\u00a0o\u00a0ml)',
        'Quantidade consumida (g\u00a0ou\u00a0ml)',
    ],
    kcalExceedsWeight: [
        'Too many calories for that weight. Is it the figure in kJ?',
        'Demasiadas calorías para ese peso. ¿Es el valor en kJ?',
        'Calorias demais para esse peso. É o valor em kJ?',
    ],
    macrosExceedWeight: [
        'Protein, carbs and fat add up to more than the food weighs',
        'Proteínas, carbohidratos y grasas suman más de lo que pesa el alimento',
        'Proteínas, carboidratos e gorduras somam mais que o peso do alimento',
    ],
    kcalMismatch: [
        'These macros come to {{kcal}}. Check the figures.',
        'Estos macros suman {{kcal}}. Revisa los valores.',
        'Estes macros somam {{kcal}}. Confira os valores.',
    ],
    saveFood: ['Save to My foods', 'Guardar en Mis alimentos', 'Salvar em Meus alimentos'],
});

export const myFoods = defineStrings({
    title: ['My foods', 'Mis alimentos', 'Meus alimentos'],
    foods: ['Foods', 'Alimentos', 'Alimentos'],
    recipes: ['Recipes', 'Recetas', 'Receitas'],
    search: ['Search', 'Buscar', 'Buscar'],
    noMatch: ['Nothing by that name', 'Nada con ese nombre', 'Nada com esse nome'],
    create: {
        foods: ['New food', 'Nuevo alimento', 'Novo alimento'],
        recipes: ['New recipe', 'Nueva receta', 'Nova receita'],
    },
    empty: {
        foods: [
            'No foods of your own yet',
            'Aún no tienes alimentos propios',
            'Você ainda não tem alimentos próprios',
        ],
        recipes: ['No recipes yet', 'Aún no tienes recetas', 'Você ainda não tem receitas'],
    },
    emptyHint: {
        foods: [
            'Foods you create and products you scan are kept here, and found when you type.',
            'Aquí se guardan los alimentos que creas y los productos que escaneas. Aparecen al escribir.',
            'Os alimentos que você cria e os produtos que escaneia ficam aqui e aparecem ao digitar.',
        ],
        recipes: [
            'List the ingredients once, then log a serving in one tap.',
            'Anota los ingredientes una vez y registra una porción con un toque.',
            'Liste os ingredientes uma vez e registre uma porção com um toque.',
        ],
    },
});

export const recipe = defineStrings({
    title: ['Recipe', 'Receta', 'Receita'],
    servings: ['Servings', 'Porciones', 'Porções'],
    ingredients: ['Ingredients', 'Ingredientes', 'Ingredientes'],
    addIngredients: ['Add ingredients', 'Añadir ingredientes', 'Adicionar ingredientes'],
    wholeRecipe: [
        'Give the amounts for the whole recipe.',
        'Indica las cantidades de toda la receta.',
        'Informe as quantidades da receita inteira.',
    ],
    needsIngredient: [
        'Add at least one ingredient',
        'Añade al menos un ingrediente',
        'Adicione pelo menos um ingrediente',
    ],
    tooManySteps: [
        'A recipe holds up to {{max}} steps',
        'Una receta admite hasta {{max}} pasos',
        'Uma receita aceita até {{max}} passos',
    ],
    tooLarge: [
        'One serving would be too large. Add more servings.',
        'Una porción sería demasiado grande. Añade más porciones.',
        'Uma porção ficaria grande demais. Divida em mais porções.',
    ],
    steps: [
        'Steps, one per line (optional)',
        'Pasos, uno por línea (opcional)',
        'Passos, um por linha (opcional)',
    ],
});
