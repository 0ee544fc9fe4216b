import { defineStrings } from '../../defineStrings';
import { access } from './access';
import { coach } from './coach';
import { photo, recipe } from './meals';
import { review } from './review';
import { styles } from './styles';

export const ai = defineStrings({
    ...access,
    photo,
    recipe,
    coach,
    styles,
    review,
    goal: ['Goal', 'Meta', 'Objetivo'],
    goals: {
        balanced: ['Balanced', 'Equilibrio', 'Equilíbrio'],
        buildMuscle: ['Build muscle', 'Ganar músculo', 'Ganhar massa'],
        loseFat: ['Lose fat', 'Perder grasa', 'Perder gordura'],
        gainStrength: ['Get stronger', 'Ganar fuerza', 'Ganhar força'],
        improveFitness: ['Get fitter', 'Ponerme en forma', 'Entrar em forma'],
    },
    sample: [
        'Sample answer. No AI model is connected.',
        'Respuesta de ejemplo. No hay una IA conectada.',
        'Resposta de exemplo. Não há uma IA conectada.',
    ],
    failure: {
        estimate: [
            "Couldn't estimate, try again. It didn't count as a use.",
            'No se pudo estimar, vuelve a intentarlo. No gastaste ningún uso.',
            'Não foi possível estimar, tente de novo. Nenhum uso foi gasto.',
        ],
        plan: [
            "Couldn't build a plan, try again. It didn't count as a use.",
            'No se pudo crear el plan, vuelve a intentarlo. No gastaste ningún uso.',
            'Não foi possível criar o plano, tente de novo. Nenhum uso foi gasto.',
        ],
        planInfeasible: [
            "Too few foods are left to meet your targets. Leave out fewer foods or change the calories. It didn't count as a use.",
            'Quedan muy pocos alimentos para tus objetivos. Excluye menos o cambia las calorías. No gastaste ningún uso.',
            'Restam poucos alimentos para suas metas. Exclua menos ou mude as calorias. Nenhum uso foi gasto.',
        ],
    },
});
