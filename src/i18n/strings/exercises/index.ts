import { defineStrings } from '../../defineStrings';
import { taxonomy } from './taxonomy';

export const exercises = defineStrings({
    ...taxonomy,
    search: ['Search exercises', 'Buscar ejercicios', 'Buscar exercícios'],
    filter: {
        muscleGroup: ['Muscle group', 'Músculos', 'Músculos'],
        equipment: ['Equipment', 'Equipo', 'Equipamento'],
        all: ['All', 'Todos', 'Todos'],
        clear: ['Clear filters', 'Quitar filtros', 'Limpar filtros'],
    },
    section: {
        alternatives: ['Alternatives', 'Alternativas', 'Alternativas'],
        own: ['Your exercises', 'Tus ejercicios', 'Seus exercícios'],
        catalogue: ['Catalogue', 'Catálogo', 'Catálogo'],
        matches: ['Results', 'Resultados', 'Resultados'],
        closestMatches: ['Closest matches', 'Los más parecidos', 'Os mais parecidos'],
    },
    empty: {
        title: [
            'No exercises found',
            'No se encontraron ejercicios',
            'Nenhum exercício encontrado',
        ],
        hint: [
            'Try another name, or create your own.',
            'Prueba con otro nombre o crea el tuyo.',
            'Tente outro nome ou crie o seu.',
        ],
        filterHint: [
            'Nothing matches with these filters on.',
            'No hay resultados con estos filtros.',
            'Não há resultados com estes filtros.',
        ],
    },
    picker: {
        addTitle: ['Add exercises', 'Añadir ejercicios', 'Adicionar exercícios'],
        replaceTitle: ['Swap exercise', 'Cambiar ejercicio', 'Trocar exercício'],
        selection: ['Selected exercises', 'Ejercicios elegidos', 'Exercícios selecionados'],
        add_one: [
            'Add {{count}} exercise',
            'Añadir {{count}} ejercicio',
            'Adicionar {{count}} exercício',
        ],
        add_other: [
            'Add {{count}} exercises',
            'Añadir {{count}} ejercicios',
            'Adicionar {{count}} exercícios',
        ],
        details: ['About {{name}}', 'Acerca de {{name}}', 'Sobre {{name}}'],
    },
    detail: {
        title: ['Exercise', 'Ejercicio', 'Exercício'],
        steps: ['How to do it', 'Cómo se hace', 'Como fazer'],
        cue: ['Key cue', 'La clave', 'Dica principal'],
        mistake: ['Common mistake', 'Error frecuente', 'Erro comum'],
        muscles: ['Muscles worked', 'Músculos trabajados', 'Músculos trabalhados'],
        mainMuscles: ['Main', 'Principales', 'Principais'],
        secondaryMuscles: ['Secondary', 'Secundarios', 'Secundários'],
        front: ['Front', 'De frente', 'De frente'],
        back: ['Back', 'De espaldas', 'De costas'],
        defaults: ['A good start', 'Para empezar', 'Para começar'],
        sets: ['Sets', 'Series', 'Séries'],
        rest: ['Rest', 'Descanso', 'Descanso'],
        oneSided: ['One side at a time', 'Un lado a la vez', 'Um lado de cada vez'],
        unknown: ['Exercise not available', 'Ejercicio no disponible', 'Exercício indisponível'],
        unknownHint: [
            'It may come from a newer version of Repique. Update the app to see it.',
            'Puede ser de una versión más reciente de Repique. Actualiza la app para verlo.',
            'Ele pode ser de uma versão mais nova do Repique. Atualize o app para vê-lo.',
        ],
    },
    addToRoutine: {
        title: ['Add to a routine', 'Añadir a una rutina', 'Adicionar a uma rotina'],
        newRoutine: ['New routine', 'Nueva rutina', 'Nova rotina'],
        added: ['Added to {{name}}', 'Añadido a {{name}}', 'Adicionado a {{name}}'],
        alreadyIncluded: [
            'Already has this exercise',
            'Ya tiene este ejercicio',
            'Já tem este exercício',
        ],
        full: [
            'Full: {{max}} exercises at most',
            'Llena: {{max}} ejercicios como máximo',
            'Cheia: no máximo {{max}} exercícios',
        ],
    },
    custom: {
        tag: ['Custom', 'Personalizado', 'Personalizado'],
        create: ['Create exercise', 'Crear ejercicio', 'Criar exercício'],
        createNamed: ['Create “{{name}}”', 'Crear «{{name}}»', 'Criar “{{name}}”'],
        edit: ['Edit exercise', 'Editar ejercicio', 'Editar exercício'],
        duplicateName: [
            'Another exercise has this name',
            'Ya hay un ejercicio con este nombre',
            'Já existe um exercício com este nome',
        ],
        measure: ['Measured in', 'Se mide en', 'Medido em'],
        moreEquipment: ['More', 'Más', 'Mais'],
        instructions: ['Instructions', 'Instrucciones', 'Instruções'],
        instructionsHint: [
            'Optional. One step per line.',
            'Opcional. Un paso por línea.',
            'Opcional. Um passo por linha.',
        ],

        delete: ['Delete exercise', 'Eliminar ejercicio', 'Excluir exercício'],
        deleteTitle: ['Delete {{name}}?', '¿Eliminar {{name}}?', 'Excluir {{name}}?'],
        deleteMessage: [
            'It leaves your exercise list, but stays in your routines and past workouts.',
            'Desaparece de tu lista de ejercicios. Las rutinas y los entrenamientos que lo incluyen lo conservan.',
            'Ele sai da sua lista de exercícios, mas continua nas rotinas e nos treinos que já o incluem.',
        ],
        deleted: ['Exercise deleted', 'Ejercicio eliminado', 'Exercício excluído'],
        archived: [
            'You deleted this exercise. It stays in the routines and workouts that have it.',
            'Eliminaste este ejercicio. Sigue en las rutinas y los entrenamientos que lo incluyen.',
            'Você excluiu este exercício. Ele continua nas rotinas e nos treinos que o incluem.',
        ],
        restore: ['Restore', 'Restaurar', 'Restaurar'],
    },
});
