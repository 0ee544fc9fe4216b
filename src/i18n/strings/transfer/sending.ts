import { defineStrings } from '../../defineStrings';

export const password = defineStrings({
    protect: ['Protect with a password', 'Proteger con contraseña', 'Proteger com senha'],
    label: ['Password', 'Contraseña', 'Senha'],
    suggest: ['Suggest a strong one', 'Sugerir una segura', 'Sugerir uma forte'],
    show: ['Show password', 'Mostrar contraseña', 'Mostrar senha'],
    hide: ['Hide password', 'Ocultar contraseña', 'Ocultar senha'],
});

export const share = defineStrings({
    hint: [
        'Send routines or your meal plan',
        'Envía rutinas o tu plan de comidas',
        'Envie rotinas ou seu plano alimentar',
    ],
    locked: [
        'Protected by its sender',
        'Protegido por quien lo envió',
        'Protegido por quem enviou',
    ],
    lockedExercise: [
        'Has an exercise protected by its sender',
        'Tiene un ejercicio protegido por quien lo envió',
        'Tem um exercício protegido por quem enviou',
    ],
    protectHint: [
        "Whoever opens it can't share it again",
        'Quien lo abra no podrá volver a compartirlo',
        'Quem abrir não poderá compartilhar de novo',
    ],
    passwordHint: [
        'Send the password separately from the file.',
        'Envía la contraseña por separado.',
        'Envie a senha separada do arquivo.',
    ],
    privacy: [
        'The file holds what you chose, with its planned weights and notes. Your history, profile and food log stay here.',
        'El archivo lleva lo que elegiste, con sus pesos planeados y sus notas. Tu historial, tu perfil y tu registro de comidas se quedan aquí.',
        'O arquivo leva o que você escolheu, com as cargas planejadas e as anotações. Seu histórico, seu perfil e seu registro de refeições ficam aqui.',
    ],
    working: ['Preparing the file…', 'Preparando el archivo…', 'Preparando o arquivo…'],
    empty: [
        'Nothing to share yet',
        'Aún no hay nada que compartir',
        'Nada para compartilhar ainda',
    ],
    emptyHint: [
        'Create a routine or a meal plan, then send it from here.',
        'Crea una rutina o un plan de comidas y envíalo desde aquí.',
        'Crie uma rotina ou um plano alimentar e envie por aqui.',
    ],
});

export const backup = defineStrings({
    title: ['Back up and export', 'Copia y exportación', 'Backup e exportação'],
    shortTitle: ['Backup', 'Copia', 'Backup'],
    hint: [
        'Everything in one file, or tables for a spreadsheet',
        'Todo en un archivo, o tablas para una hoja de cálculo',
        'Tudo em um arquivo, ou tabelas para uma planilha',
    ],
    full: ['Full backup', 'Copia completa', 'Backup completo'],
    about: [
        'One file with your routines, history, food log and profile. Keep it somewhere other than this phone.',
        'Un archivo con tus rutinas, historial, comidas y perfil. Guárdalo fuera de este teléfono.',
        'Um arquivo com suas rotinas, histórico, refeições e perfil. Guarde fora deste celular.',
    ],
    passwordHint: [
        'Write it down. Without it, nobody can open this backup.',
        'Anótala. Sin ella, nadie podrá abrir esta copia.',
        'Anote. Sem ela, ninguém consegue abrir este backup.',
    ],
    create: ['Save a backup', 'Guardar una copia', 'Salvar um backup'],
    restore: ['Restore a backup', 'Restaurar una copia', 'Restaurar um backup'],
    tables: ['Spreadsheets (CSV)', 'Hojas de cálculo (CSV)', 'Planilhas (CSV)'],
    subject: {
        workouts: ['Export workouts', 'Exportar entrenamientos', 'Exportar treinos'],
        food: ['Export food log', 'Exportar comidas', 'Exportar refeições'],
        weight: ['Export weight', 'Exportar peso', 'Exportar peso'],
    },
    lockedLeftOut_one: [
        '1 workout from a protected package is left out of the CSV. The backup keeps it.',
        '1 entrenamiento de un paquete protegido queda fuera del CSV. La copia sí lo incluye.',
        '1 treino de um pacote protegido fica fora do CSV. O backup o inclui.',
    ],
    lockedLeftOut_other: [
        '{{count}} workouts from protected packages are left out of the CSV. The backup keeps them.',
        '{{count}} entrenamientos de paquetes protegidos quedan fuera del CSV. La copia sí los incluye.',
        '{{count}} treinos de pacotes protegidos ficam fora do CSV. O backup os inclui.',
    ],
});
