import { defineStrings } from '../defineStrings';

export const starters = defineStrings({
    title: ['Starter routines', 'Plantillas', 'Modelos'],
    addNamed: ['Add {{name}}', 'Añadir {{name}}', 'Adicionar {{name}}'],
    added: [
        '{{name}} is in your routines',
        '{{name}} ya está en tus rutinas',
        '{{name}} já está nas suas rotinas',
    ],
    category: {
        gym: ['At the gym', 'En el gimnasio', 'Na academia'],
        home: ['At home', 'En casa', 'Em casa'],
        conditioning: ['Conditioning', 'Acondicionamiento', 'Condicionamento'],
    },
    name: {
        fullBody: ['Full body', 'Cuerpo completo', 'Corpo inteiro'],
        push: ['Push', 'Empuje', 'Peito, ombros e tríceps'],
        pull: ['Pull', 'Tirón', 'Costas e bíceps'],
        legs: ['Legs', 'Piernas', 'Pernas'],
        fiveByFiveA: ['5×5 A', '5×5 A', '5×5 A'],
        fiveByFiveB: ['5×5 B', '5×5 B', '5×5 B'],
        noEquipment: ['No equipment', 'Sin equipo', 'Sem equipamento'],
        dumbbells: ['Dumbbells only', 'Solo mancuernas', 'Só halteres'],
        core: ['Core', 'Core', 'Core'],
        mobility: ['Mobility', 'Movilidad', 'Mobilidade'],
        tabata: ['Tabata', 'Tabata', 'Tabata'],
        hyrox: ['Hyrox simulation', 'Simulacro de Hyrox', 'Simulado de Hyrox'],
        cindy: ['Cindy (CrossFit)', 'Cindy (CrossFit)', 'Cindy (CrossFit)'],
    },
});
