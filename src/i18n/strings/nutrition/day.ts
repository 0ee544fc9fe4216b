import { defineStrings } from '../../defineStrings';

export const day = defineStrings({
    left: ['kcal left', 'restantes', 'restantes'],
    over: ['kcal over', 'kcal de más', 'kcal a mais'],
    of: ['{{value}} of {{target}}', '{{value}} de {{target}}', '{{value}} de {{target}}'],
    scan: ['Scan', 'Escanear', 'Escanear'],
    plannedAt: ['{{meal}}: from your plan', '{{meal}}: según tu plan', '{{meal}}: do seu plano'],
    frequentAt: ['{{meal}}: your usual', '{{meal}}: lo de siempre', '{{meal}}: o de sempre'],
    noTargets: [
        'These are general targets. Set your own to suit your body and goal.',
        'Estos objetivos son generales. Define los tuyos según tu cuerpo y tu meta.',
        'Estas metas são genéricas. Defina as suas conforme seu corpo e objetivo.',
    ],
    setTargets: ['Set my targets', 'Definir mis objetivos', 'Definir minhas metas'],
    planned: ['Planned', 'En el plan', 'No plano'],
    ateThis: ['Ate this', 'Lo comí', 'Comi isto'],
    ateAll: ['Ate all of this', 'Comí todo esto', 'Comi tudo isto'],
    copyTo: ['Copy to…', 'Copiar a…', 'Copiar para…'],
    moveTo: ['Move to…', 'Mover a…', 'Mover para…'],
    copy: ['Copy', 'Copiar', 'Copiar'],
    move: ['Move', 'Mover', 'Mover'],
    copyDay: ['Copy this day to…', 'Copiar este día a…', 'Copiar este dia para…'],
    repeatDay: ['Repeat the day before', 'Repetir el día anterior', 'Repetir o dia anterior'],
    saveAsRecipe: ['Save as a recipe', 'Guardar como receta', 'Salvar como receita'],
    copied: ['Copied: {{name}}', 'Copiado: {{name}}', 'Copiado: {{name}}'],
    moved: ['Moved: {{name}}', 'Movido: {{name}}', 'Movido: {{name}}'],
});

export const water = defineStrings({
    title: ['Water', 'Agua', 'Água'],
    other: ['Other amounts of water', 'Otras cantidades de agua', 'Outras quantidades de água'],
    amount: ['Other amount (ml)', 'Otra cantidad (ml)', 'Outra quantidade (ml)'],
    added: [
        '{{amount}} of water added',
        'Añadiste {{amount}} de agua',
        'Você adicionou {{amount}} de água',
    ],
    goal: ['Daily target', 'Objetivo diario', 'Meta diária'],
});
