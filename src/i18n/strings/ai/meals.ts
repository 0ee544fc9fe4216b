import { defineStrings } from '../../defineStrings';

export const photo = defineStrings({
    entry: ['Photo', 'Foto', 'Foto'],
    title: ['Meal photo', 'Foto del plato', 'Foto do prato'],
    aim: [
        'Fit the whole plate in the frame',
        'Encuadra el plato entero',
        'Enquadre o prato inteiro',
    ],
    hint: ['Hint (optional)', 'Pista (opcional)', 'Dica (opcional)'],
    hintExample: ['Fried in oil…', 'Frito en aceite…', 'Frito no óleo…'],
    capture: ['Take photo', 'Tomar foto', 'Tirar foto'],
    pick: ['Gallery', 'Galería', 'Galeria'],
    retake: ['New photo', 'Otra foto', 'Outra foto'],
    preview: ['Your meal photo', 'La foto de tu comida', 'A foto da sua refeição'],
    estimating: ['Estimating…', 'Estimando…', 'Estimando…'],
    noFood: [
        "No food here. Try another photo. It didn't count as a use.",
        'Aquí no hay comida. Prueba con otra foto: no gastaste ningún uso.',
        'Não há comida aqui. Tente outra foto: nenhum uso foi gasto.',
    ],
    unreadable: [
        "Couldn't read that photo. Try another.",
        'No se pudo leer esa foto. Prueba con otra.',
        'Não foi possível ler essa foto. Tente outra.',
    ],
    cameraDenied: [
        'Taking a photo needs the camera. Allow it, or choose one from your gallery.',
        'Para tomar una foto hace falta la cámara. Permite el acceso o elige una de tu galería.',
        'Para tirar uma foto é preciso usar a câmera. Permita o acesso ou escolha uma da galeria.',
    ],
    cameraFailed: [
        "The camera didn't start. Choose a photo from your gallery.",
        'La cámara no se inició. Elige una foto de tu galería.',
        'A câmera não abriu. Escolha uma foto da galeria.',
    ],
    portion: ['Portion', 'Porción', 'Porção'],
    items: ['On the plate', 'En el plato', 'No prato'],
    noItems: [
        'No foods are left. Add one to save this meal.',
        'No quedan alimentos. Añade uno para guardar esta comida.',
        'Não sobrou nenhum alimento. Adicione um para salvar esta refeição.',
    ],
    itemsHint: [
        'These are estimates. Tap one to correct or remove it.',
        'Las cantidades son estimadas. Toca un alimento para corregirlo o quitarlo.',
        'As quantidades são estimadas. Toque em um alimento para corrigir ou remover.',
    ],
    addItem: ['Add a missing food', 'Añadir lo que falta', 'Adicionar o que falta'],
    outOfRange: [
        'A meal must weigh from 1 to 5,000 g. Change the portion or the foods.',
        'Una comida debe pesar de 1 a 5000 g. Cambia la porción o los alimentos.',
        'Uma refeição deve pesar de 1 a 5.000 g. Mude a porção ou os alimentos.',
    ],
    save: ['Save as one meal', 'Guardar como una comida', 'Salvar como uma refeição'],
});

export const recipe = defineStrings({
    entry: ['AI recipe', 'Receta IA', 'Receita IA'],
    title: ['Recipe maker', 'Crear receta', 'Criar receita'],
    ingredients: ['Ingredients you have', 'Ingredientes que tienes', 'Ingredientes que você tem'],
    ingredientExample: ['feta, potato', 'queso, papa', 'queijo, batata'],
    noIngredients: [
        'Add at least one ingredient',
        'Añade al menos un ingrediente',
        'Adicione pelo menos um ingrediente',
    ],
    tooMany: [
        'Use at most {{max}} ingredients',
        'Usa como máximo {{max}} ingredientes',
        'Use no máximo {{max}} ingredientes',
    ],
    tooLong: [
        "That's too long for one ingredient. Separate them with commas.",
        'Es muy largo para un ingrediente. Sepáralos con comas.',
        'Está longo demais para um ingrediente. Separe com vírgulas.',
    ],
    kcalLimit: ['Calorie limit (kcal)', 'Límite de calorías (kcal)', 'Limite de calorias (kcal)'],
    generate: ['Suggest a recipe', 'Sugerir una receta', 'Sugerir uma receita'],
    generating: ['Writing your recipe…', 'Creando tu receta…', 'Criando sua receita…'],
    noFood: [
        "Nothing here to cook with. Try other ingredients. It didn't count as a use.",
        'Con esto no se puede cocinar. Prueba otros ingredientes: no gastaste ningún uso.',
        'Não dá para cozinhar com isso. Tente outros ingredientes: nenhum uso foi gasto.',
    ],
    forOneServing: ['For one serving', 'Para una porción', 'Para uma porção'],
    steps: ['Steps', 'Preparación', 'Modo de preparo'],
    estimated: [
        'Calories and macros are estimates.',
        'Las calorías y los macros son estimados.',
        'As calorias e os macros são estimativas.',
    ],
    saved: ['Saved', 'Guardada', 'Salva'],
    savedToast: ['Saved to your recipes', 'Guardada en tus recetas', 'Salva nas suas receitas'],
    log: ['Log it', 'Registrar', 'Registrar'],
    another: ['Another recipe', 'Otra receta', 'Outra receita'],
});
