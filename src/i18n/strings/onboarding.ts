import { defineStrings } from '../defineStrings';

export const onboarding = defineStrings({
    welcome: ['Welcome', 'Hola', 'Boas-vindas'],
    tagline: [
        'Talks you through every set, even with the screen off. Plans your week and tracks what you eat.',
        'Te guía serie a serie, incluso con la pantalla apagada. Planea tu semana y registra lo que comes.',
        'Guia você série a série, mesmo com a tela apagada. Planeja sua semana e registra o que você come.',
    ],
    step: [
        'Step {{step}} of {{steps}}',
        'Paso {{step}} de {{steps}}',
        'Passo {{step}} de {{steps}}',
    ],
    health: ['Your health', 'Tu salud', 'Sua saúde'],
    disclaimerTitle: ['Before you start', 'Antes de empezar', 'Antes de começar'],
    disclaimer: [
        'Repique is not a substitute for professional health advice.',
        'Repique no sustituye el consejo de un profesional de la salud.',
        'O Repique não substitui a orientação de um profissional de saúde.',
    ],
    askFirst: [
        'Talk to a doctor before changing how you train or eat, especially if you are pregnant, injured, under 18 or have a medical condition.',
        'Consulta a un médico antes de cambiar tu entrenamiento o tu dieta, sobre todo en caso de embarazo, lesión o enfermedad, o si tienes menos de 18 años.',
        'Fale com um médico antes de mudar seu treino ou sua dieta, principalmente em caso de gravidez, lesão ou doença, ou se tiver menos de 18 anos.',
    ],
    stopIfUnwell: [
        'Stop if you feel pain, dizziness or unusual shortness of breath.',
        'Detente si sientes dolor, mareo o una falta de aire inusual.',
        'Pare se sentir dor, tontura ou falta de ar fora do comum.',
    ],
    estimates: [
        'Calories, targets and AI suggestions are estimates.',
        'Las calorías, los objetivos y las sugerencias de la IA son estimaciones.',
        'Calorias, metas e sugestões da IA são estimativas.',
    ],
    accept: ['I understand and accept', 'Lo entiendo y acepto', 'Entendi e aceito'],
    aboutYou: ['About you', 'Sobre ti', 'Sobre você'],
    optional: [
        'All optional. Repique uses this to estimate the calories you burn.',
        'Todo es opcional. Repique lo usa para estimar las calorías que gastas.',
        'Tudo é opcional. O Repique usa estes dados para estimar as calorias que você gasta.',
    ],
    finish: ['Get started', 'Empezar', 'Começar'],
});
