import { defineStrings } from '../../defineStrings';

export const weight = defineStrings({
    log: ['Log weight', 'Registrar peso', 'Registrar peso'],
    edit: ['Edit weight', 'Editar peso', 'Editar peso'],
    onePerDay: [
        'Replaces any weight already logged on that day.',
        'Reemplaza el peso que ya tenga ese día.',
        'Substitui o peso que já houver nesse dia.',
    ],
    saved: ['Weight saved', 'Peso guardado', 'Peso salvo'],
    deleted: ['Weight deleted', 'Peso eliminado', 'Peso excluído'],
    emptyTitle: ['No weigh-ins yet', 'Aún no hay pesajes', 'Nenhuma pesagem ainda'],
    emptyHint: [
        'Weigh yourself a few mornings a week to see your trend and when you will reach your goal.',
        'Pésate algunas mañanas por semana para ver tu tendencia y cuándo llegarás a tu meta.',
        'Pese-se algumas manhãs por semana para ver sua tendência e quando vai chegar à meta.',
    ],
    emptyRange: [
        'No weigh-ins in this period',
        'Sin pesajes en este periodo',
        'Nenhuma pesagem neste período',
    ],
    weighIns: ['Weigh-ins', 'Pesajes', 'Pesagens'],
    trend: ['7-day trend', 'Media de 7 días', 'Média de 7 dias'],
    perWeek: ['Per week', 'Por semana', 'Por semana'],
    range: {
        month: ['1 mo', '1 mes', '1 mês'],
        quarter: ['3 mo', '3 meses', '3 meses'],
        year: ['1 yr', '1 año', '1 ano'],
        all: ['All', 'Todo', 'Tudo'],
    },
    chartSummary: [
        'Weight trend from {{first}} on {{from}} to {{last}} on {{to}}',
        'Tendencia del peso: de {{first}} el {{from}} a {{last}} el {{to}}',
        'Tendência do peso: de {{first}} em {{from}} a {{last}} em {{to}}',
    ],
});

export const goal = defineStrings({
    title: ['Goal', 'Meta', 'Meta'],
    weight: ['Goal weight', 'Peso meta', 'Meta de peso'],
    set: ['Set a goal', 'Definir una meta', 'Definir uma meta'],
    edit: ['Edit goal', 'Editar meta', 'Editar meta'],
    hint: [
        'Losing or gaining, set a goal to see when you will get there.',
        'Para bajar o para subir, define una meta y verás cuándo llegarás.',
        'Para perder ou ganhar, defina uma meta e veja quando vai chegar lá.',
    ],
    progress: ['Progress towards your goal', 'Avance hacia tu meta', 'Progresso até a meta'],
    startValue: ['Start: {{weight}}', 'Inicio: {{weight}}', 'Início: {{weight}}'],
    goalValue: ['Goal: {{weight}}', 'Meta: {{weight}}', 'Meta: {{weight}}'],
    remaining: ['To go', 'Faltan', 'Faltam'],
    estimate_one: [
        'In {{count}} day at this pace',
        'En {{count}} día a este ritmo',
        'Em {{count}} dia neste ritmo',
    ],
    estimate_other: [
        'In {{count}} days at this pace',
        'En {{count}} días a este ritmo',
        'Em {{count}} dias neste ritmo',
    ],
    status: {
        reached: [
            'You have reached your goal. Well done!',
            'Llegaste a tu meta. ¡Bien hecho!',
            'Você chegou à sua meta. Parabéns!',
        ],
        tooLittleData: [
            'No date yet: it takes three recent weigh-ins, spread over at least a week.',
            'Aún no hay fecha: hacen falta tres pesajes recientes a lo largo de al menos una semana.',
            'Ainda sem data: são necessárias três pesagens recentes ao longo de pelo menos uma semana.',
        ],
        movingAway: [
            'No date for now: your trend is moving away from your goal.',
            'Por ahora no hay fecha: tu tendencia se aleja de la meta.',
            'Sem data por enquanto: sua tendência está se afastando da meta.',
        ],
        flat: [
            'No date for now: your weight is changing too slowly to tell.',
            'Por ahora no hay fecha: tu peso cambia demasiado despacio para calcularla.',
            'Sem data por enquanto: seu peso muda devagar demais para estimar.',
        ],
    },
});
