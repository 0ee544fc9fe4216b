import { defineStrings } from '../../defineStrings';

export const review = defineStrings({
    title: ['Your plan', 'Tu plan', 'Seu plano'],
    open: ['Open your last plan', 'Abrir tu último plan', 'Abrir seu último plano'],
    newPlan: ['New plan', 'Nuevo plan', 'Novo plano'],
    routines: ['Routines', 'Rutinas', 'Rotinas'],
    menus: ['Menus', 'Menús', 'Cardápios'],
    daysPerWeek_one: ['day a week', 'día/semana', 'dia/semana'],
    daysPerWeek_other: ['days a week', 'días/semana', 'dias/semana'],
    perSession: ['per workout', 'por entreno', 'por treino'],
    kcalPerDay: ['kcal a day', 'kcal/día', 'kcal/dia'],
    adaptations: {
        injuries: [
            'Exercises that strain your injuries were left out. Stop anything that hurts.',
            'Se quitaron los ejercicios que pueden agravar tus lesiones. Detente si algo duele.',
            'Exercícios que podem agravar suas lesões ficaram de fora. Pare se algo doer.',
        ],
        recoveryDays: [
            'Some days are easy on purpose, so that you recover.',
            'Algunos días son suaves a propósito, para que te recuperes.',
            'Alguns dias são leves de propósito, para você se recuperar.',
        ],
        substitutes: [
            'Competition movements that your equipment or injuries rule out were replaced.',
            'Se sustituyeron los movimientos de competición que tu equipo o tus lesiones no permiten.',
            'Movimentos de competição que seus equipamentos ou lesões não permitem foram substituídos.',
        ],
        noPullEquipment: [
            'A band or a pull-up bar would train your back much better.',
            'Una banda o una barra de dominadas trabajaría mucho mejor tu espalda.',
            'Um elástico ou uma barra fixa treinaria muito melhor suas costas.',
        ],
    },
    displaces: [
        'This plan takes over days from {{names}}. Nothing is deleted.',
        'Este plan ocupará días de {{names}}. No se borra nada.',
        'Este plano vai ocupar dias de {{names}}. Nada é apagado.',
    ],
    warmup: ['Warm-up: {{names}}', 'Calentamiento: {{names}}', 'Aquecimento: {{names}}'],
    warmupSets_one: [
        '{{count}}\u00a0warm\u2011up',
        '{{count}}\u00a0de calentamiento',
        '{{count}}\u00a0de aquecimento',
    ],
    warmupSets_other: [
        '{{count}}\u00a0warm\u2011ups',
        '{{count}}\u00a0de calentamiento',
        '{{count}}\u00a0de aquecimento',
    ],
    toFailure: ['to failure', 'al fallo', 'até a falha'],
    swap: ['Swap {{name}}', 'Cambiar {{name}}', 'Trocar {{name}}'],
    exerciseSwapHint: [
        'These fit your equipment, injuries and time.',
        'Estos se ajustan a tu equipo, lesiones y tiempo.',
        'Estes servem para seus equipamentos, lesões e tempo.',
    ],
    noExerciseSwaps: [
        'Nothing else fits your equipment, injuries and time. You can edit the routine freely once you adopt it.',
        'Nada más se ajusta a tu equipo, lesiones y tiempo. Podrás editar la rutina cuando la adoptes.',
        'Nada mais serve para seus equipamentos, lesões e tempo. Você poderá editar a rotina depois de adotá-la.',
    ],
    swapDish: ['Swap this dish', 'Cambiar este plato', 'Trocar este prato'],
    dishSwapHint: [
        "The day's portions adjust to stay on target.",
        'Las porciones del día se ajustan para cumplir tu objetivo.',
        'As porções do dia se ajustam para manter sua meta.',
    ],
    noDishSwaps: [
        'No other dish keeps this day on target. You can edit the meal plan freely once you adopt it.',
        'Ningún otro plato mantiene el objetivo de este día. Podrás editar el plan cuando lo adoptes.',
        'Nenhum outro prato mantém a meta deste dia. Você poderá editar o plano depois de adotá-lo.',
    ],
    targets: [
        'This plan sets your daily target to {{kcal}} and {{protein}} of protein.',
        'Este plan fija tu objetivo diario en {{kcal}} y {{protein}} de proteína.',
        'Este plano define sua meta diária em {{kcal}} e {{protein}} de proteína.',
    ],
    checkLabels: [
        'Your allergens were left out. Brands differ, so still check labels.',
        'Se excluyeron tus alérgenos. Las marcas varían: revisa siempre las etiquetas.',
        'Seus alérgenos ficaram de fora. As marcas variam: confira sempre os rótulos.',
    ],
    adopt: ['Adopt this plan', 'Adoptar este plan', 'Adotar este plano'],
    adopted: [
        'Routines and menus added to your week',
        'Rutinas y menús añadidos a tu semana',
        'Rotinas e cardápios adicionados à sua semana',
    ],
    adoptedTag: ['Adopted', 'Adoptado', 'Adotado'],
    goToToday: ['Go to Today', 'Ir a Hoy', 'Ir para Hoje'],
    mealPlanName: ['Coach, {{kcal}} kcal', 'Entrenador, {{kcal}} kcal', 'Treinador, {{kcal}} kcal'],
    undoTitle: ['Undo this plan?', '¿Deshacer este plan?', 'Desfazer este plano?'],
    undoMessage: [
        'Its routines and menus are removed, with any edits to them. Your earlier days and targets come back, and logged workouts and meals stay.',
        'Se quitan sus rutinas y menús, con los cambios que les hiciste. Vuelven tus días y objetivos anteriores, y se conserva lo que registraste.',
        'As rotinas e os cardápios são removidos, com as edições feitas neles. Seus dias e metas anteriores voltam, e o que você registrou fica.',
    ],
    undoConfirm: ['Undo plan', 'Deshacer plan', 'Desfazer plano'],
});
