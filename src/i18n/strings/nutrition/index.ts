import { defineStrings } from '../../defineStrings';
import { add, portion } from './add';
import { day, water } from './day';
import { fasting, reminders } from './fasting';
import { barcode, form, myFoods, recipe } from './foods';
import { plan, shopping } from './plan';
import { targets } from './targets';

export const nutrition = defineStrings({
    moments: {
        breakfast: ['Breakfast', 'Desayuno', 'Café da manhã'],
        midMorning: ['Mid-morning', 'Media mañana', 'Lanche da manhã'],
        lunch: ['Lunch', 'Almuerzo', 'Almoço'],
        afternoonSnack: ['Afternoon snack', 'Merienda', 'Lanche da tarde'],
        preWorkout: ['Pre-workout', 'Preentreno', 'Pré-treino'],
        postWorkout: ['Post-workout', 'Posentreno', 'Pós-treino'],
        dinner: ['Dinner', 'Cena', 'Jantar'],
        lateSnack: ['Late snack', 'Snack nocturno', 'Ceia'],
    },
    macros: {
        kcal: ['Calories', 'Calorías', 'Calorias'],
        proteinG: ['Protein', 'Proteínas', 'Proteínas'],
        carbsG: ['Carbs', 'Carbohidratos', 'Carboidratos'],
        fatG: ['Fat', 'Grasas', 'Gorduras'],
    },
    initials: { proteinG: ['P', 'P', 'P'], carbsG: ['C', 'C', 'C'], fatG: ['F', 'G', 'G'] },
    meal: ['Meal', 'Comida', 'Refeição'],
    more: ['Show more', 'Ver más', 'Ver mais'],
    addFood: ['Add food', 'Añadir alimento', 'Adicionar alimento'],
    addTo: ['Add to {{name}}', 'Añadir a {{name}}', 'Adicionar: {{name}}'],
    addNamed: ['Add {{name}}', 'Añadir {{name}}', 'Adicionar {{name}}'],
    removeNamed: ['Remove {{name}}', 'Quitar {{name}}', 'Remover {{name}}'],
    foods_one: ['{{count}} food', '{{count}} alimento', '{{count}} alimento'],
    foods_other: ['{{count}} foods', '{{count}} alimentos', '{{count}} alimentos'],
    added: [
        'Added to {{meal}}: {{name}}',
        'Añadido a {{meal}}: {{name}}',
        'Adicionado em {{meal}}: {{name}}',
    ],
    saved: ['Saved: {{name}}', 'Guardado: {{name}}', 'Salvo: {{name}}'],
    deleted: ['Deleted: {{name}}', 'Eliminado: {{name}}', 'Excluído: {{name}}'],
    locked: [
        "This came in a password-protected package, so it can't be shared again.",
        'Esto llegó en un paquete con contraseña, así que no se puede volver a compartir.',
        'Isto veio em um pacote com senha, então não pode ser compartilhado de novo.',
    ],
    add,
    barcode,
    day,
    fasting,
    form,
    myFoods,
    plan,
    portion,
    recipe,
    reminders,
    shopping,
    targets,
    water,
});
