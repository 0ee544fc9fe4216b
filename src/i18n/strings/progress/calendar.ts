import { defineStrings } from '../../defineStrings';

export const period = defineStrings({
    unit: {
        day: ['Day', 'Día', 'Dia'],
        week: ['Week', 'Semana', 'Semana'],
        month: ['Month', 'Mes', 'Mês'],
    },
    previous: {
        day: ['Previous day', 'Día anterior', 'Dia anterior'],
        week: ['Previous week', 'Semana anterior', 'Semana anterior'],
        month: ['Previous month', 'Mes anterior', 'Mês anterior'],
    },
    next: {
        day: ['Next day', 'Día siguiente', 'Próximo dia'],
        week: ['Next week', 'Semana siguiente', 'Próxima semana'],
        month: ['Next month', 'Mes siguiente', 'Próximo mês'],
    },
    chooseDay: ['Choose a day', 'Elegir un día', 'Escolher um dia'],
    backToToday: ['Back to today', 'Volver a hoy', 'Voltar para hoje'],
});

export const calendar = defineStrings({
    legend: {
        trained: ['Trained', 'Entrenaste', 'Treinou'],
        onTarget: ['Calories on target', 'Calorías en objetivo', 'Calorias na meta'],
        over: ['Over', 'Por encima', 'Acima'],
        under: ['Under', 'Por debajo', 'Abaixo'],
    },
    adherence: {
        onTarget: ['On target', 'En el objetivo', 'Na meta'],
        over: ['Over target', 'Por encima del objetivo', 'Acima da meta'],
        under: ['Under target', 'Por debajo del objetivo', 'Abaixo da meta'],
    },
});

export const day = defineStrings({
    meals: ['Meals', 'Comidas', 'Refeições'],
    editMeals: ['Edit meals and water', 'Editar comidas y agua', 'Editar refeições e água'],
    noWorkouts: ['No workouts', 'Sin entrenamientos', 'Nenhum treino'],
    noMeals: ['No meals logged', 'Sin comidas registradas', 'Nenhuma refeição registrada'],
    notLogged: ['Not logged', 'Sin registro', 'Sem registro'],
});
